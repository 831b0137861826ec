import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { SearchField } from '../../components/SearchField.js';
import { selectListFilters } from '../../redux/estimates/estimateListSelectors.js';
import { filtersChanged } from '../../redux/estimates/estimateListSlice.js';
import { prepareSearch } from '../../redux/estimates/prepareSearch.js';
import { ScanVinButton } from '../ScanVin/ScanVinButton.js';

const SearchByVinButton = memo(function SearchByVinButton() {
  const dispatch = useDispatch();
  return <ScanVinButton variant="onBar" onScan={(query) => dispatch(filtersChanged({ query }))} />;
});

export function EstimateSearchField() {
  const dispatch = useDispatch();
  const query = useSelector((state) => selectListFilters(state).query);
  return (
    <SearchField
      onBar
      label="Search estimates"
      placeholder="Customer, VIN or plate"
      value={query}
      onFocus={() => dispatch(prepareSearch())}
      onChangeText={(text) => dispatch(filtersChanged({ query: text }))}
      trailing={<SearchByVinButton />}
    />
  );
}
