import { countTextLines } from '@dentwright/domain/documents/pageMetrics.js';

// The expected counts are Chromium's, in a column 188 pixels wide.
test.each([
  ['2021 Chevrolet Silverado 1500', 1],
  ['T-1004 · Silver · Left front door, Right rear door, Left quarter', 2],
  ['WWWWWWWWWWWWWWWWWWWW', 2],
  ['Hood\n\nRoof', 3],
])('%j takes %i lines', (text, expectedLineCount) => {
  expect(countTextLines(text, 188)).toBe(expectedLineCount);
});
