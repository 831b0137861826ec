import { toSearchText } from '../search/searchText.js';

const SEARCHED_FIELDS = [
  'customerName',
  'vin',
  'plate',
  'stockNumber',
  'roNumber',
  'poNumber',
  'claimNumber',
  'odometer',
  'number',
  'year',
  'make',
  'model',
];

/** Takes an estimate or its index row. It matches a query if this text holds each of the terms. */
export function buildEstimateSearchText(estimate) {
  return toSearchText(SEARCHED_FIELDS.map((field) => estimate[field]).join('|'));
}

export function listSearchTerms(query) {
  return query.split(/\s+/).map(toSearchText).filter(Boolean);
}
