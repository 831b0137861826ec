import { issueNumber } from '../../../src/redux/records/recordThunks.js';
import { startOfflineTestPhone } from '../../support/testPhone.js';

async function issueNumbers(kinds) {
  const phone = await startOfflineTestPhone();
  const numbers = [];
  for (const kind of kinds) numbers.push(await phone.dispatch(issueNumber(kind)));
  return numbers;
}

test('the first estimate and the first invoice get different numbers', async () => {
  expect(await issueNumbers(['estimate', 'invoice'])).toEqual(['A-1001', 'IA-1001']);
});

test('an estimate leaves no gap in the invoice numbers', async () => {
  const numbers = await issueNumbers(['invoice', 'estimate', 'invoice']);
  expect(numbers.at(-1)).toBe('IA-1002');
});
