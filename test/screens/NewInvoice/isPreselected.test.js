import { isPreselected } from '../../../src/screens/NewInvoice/isPreselected.js';

const ROW = {
  id: 'estimate-1',
  status: 'draft',
  authorId: 'tech-1',
  createdAt: '2027-01-08T15:00:00Z',
  total: 8000,
};
const AFTER_DONE = {
  preselectToday: true,
  userId: 'tech-1',
  today: Date.parse('2027-01-08T06:00:00Z'),
};

test.each([
  ["Done selects today's car", {}, AFTER_DONE, true],
  [
    'Done selects a car whose damage needs a price',
    { total: 0, unpricedCount: 1 },
    AFTER_DONE,
    true,
  ],
  ["Done leaves yesterday's car", { createdAt: '2027-01-08T05:59:00Z' }, AFTER_DONE, false],
  ["Done leaves a colleague's car", { authorId: 'tech-2' }, AFTER_DONE, false],
  ['Done leaves a car with nothing to bill', { total: 0 }, AFTER_DONE, false],
  ['by default an approved estimate is selected', { status: 'approved' }, {}, true],
  ['by default a draft is not selected', {}, {}, false],
  [
    'a reissue selects only its own cars',
    { status: 'approved' },
    { estimateIds: ['estimate-2'] },
    false,
  ],
])('%s', (title, rowFields, parameters, expected) => {
  expect(isPreselected({ ...ROW, ...rowFields }, parameters)).toBe(expected);
});
