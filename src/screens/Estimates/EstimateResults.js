import { memo, useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  selectListedRows,
  selectListFilters,
} from '../../redux/estimates/estimateListSelectors.js';
import { nextPageRequested } from '../../redux/estimates/estimateListSlice.js';
import { VoidNoticeBanner } from '../Invoices/VoidNoticeBanner.js';
import { useFocusedSelector } from '../shared/records/useFocusedSelector.js';
import { PastDueBanner } from '../Subscription/PastDueBanner.js';
import { EmptyEstimates } from './EmptyEstimates.js';
import { EstimateFilters } from './EstimateFilters.js';
import { EstimateList } from './EstimateList.js';

const ListHeader = memo(function ListHeader() {
  return (
    <>
      <PastDueBanner />
      <VoidNoticeBanner />
      <EstimateFilters />
    </>
  );
});

/** A component of its own, so that a change of the filters alone does not render the list. */
function ScrollResetter({ listRef }) {
  const { query, status, workType, scope } = useSelector(selectListFilters);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [listRef, query, status, workType, scope]);
  return null;
}

export function EstimateResults() {
  const dispatch = useDispatch();
  const rows = useFocusedSelector(selectListedRows);
  const showsTeam = useSelector((state) => selectListFilters(state).scope === 'team');
  const listRef = useRef(null);
  const requestNextPage = () => dispatch(nextPageRequested({ rowCount: rows.length }));

  return (
    <>
      <EstimateList
        ref={listRef}
        rows={rows}
        showsCustomers
        showsAuthors={showsTeam}
        onScrollBeginDrag={requestNextPage}
        onEndReached={requestNextPage}
        header={<ListHeader />}
        ListEmptyComponent={EmptyEstimates}
      />
      <ScrollResetter listRef={listRef} />
    </>
  );
}
