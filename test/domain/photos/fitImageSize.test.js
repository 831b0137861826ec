import { fitImageSize } from '@dentwright/domain/photos/fitImageSize.js';

test('limits the longer edge and keeps the aspect ratio', () => {
  expect(fitImageSize({ width: 3024, height: 4032 }, 2000)).toEqual({
    width: 1500,
    height: 2000,
  });
});

test('never enlarges', () => {
  expect(fitImageSize({ width: 640, height: 480 }, 2000)).toEqual({ width: 640, height: 480 });
});
