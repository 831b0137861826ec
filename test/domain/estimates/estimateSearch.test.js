import { estimateKind } from '@dentwright/domain/estimates/estimateKind.js';
import {
  buildEstimateSearchText,
  listSearchTerms,
} from '@dentwright/domain/estimates/estimateSearch.js';

test("an estimate's index row is found by its claim number", () => {
  const row = estimateKind.toIndexRow({ status: 'draft', claimNumber: 'CL-2048-77' });
  const [term] = listSearchTerms('cl2048');

  expect(buildEstimateSearchText(row)).toContain(term);
});
