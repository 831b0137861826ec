import {
  selectListedRows,
  selectListFilters,
} from '../../../src/redux/estimates/estimateListSelectors.js';
import {
  filtersChanged,
  nextPageRequested,
  ROWS_PER_SCREEN,
} from '../../../src/redux/estimates/estimateListSlice.js';
import { buildDownloadedEstimates } from '../../support/phoneActions.js';
import { startOfflineTestPhone } from '../../support/testPhone.js';

const ESTIMATE_COUNT = 20;

let phone;

const listRows = () => selectListedRows(phone.getState());

beforeEach(async () => {
  phone = await startOfflineTestPhone({ records: buildDownloadedEstimates(ESTIMATE_COUNT) });
});

test('the next page adds the rows after the first screenful', () => {
  phone.dispatch(nextPageRequested({ rowCount: ROWS_PER_SCREEN }));
  expect(listRows()).toHaveLength(ESTIMATE_COUNT);
});

test('a changed filter returns to one screenful', () => {
  phone.dispatch(nextPageRequested({ rowCount: ROWS_PER_SCREEN }));
  phone.dispatch(filtersChanged({ status: 'draft' }));
  expect(listRows()).toHaveLength(ROWS_PER_SCREEN);
});

test('a query that changes no row keeps the identity of the rows', () => {
  const expectedRows = listRows();
  phone.dispatch(filtersChanged({ query: 'C-10' }));
  expect(listRows()).toBe(expectedRows);
});

test('signing out clears the query', async () => {
  phone.dispatch(filtersChanged({ query: 'Dana' }));
  await phone.close();
  expect(selectListFilters(phone.getState()).query).toBe('');
});
