import { isBillable } from '@dentwright/domain/invoices/billableEstimates.js';
import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectEstimateRows } from '../../redux/estimates/estimateSelectors.js';
import { selectActor } from '../../redux/records/recordSelectors.js';
import { useCustomerRows } from '../shared/records/useCustomerRows.js';
import { isPreselected } from './isPreselected.js';

/** Only the user's own choices are stored, so rows that load or change later follow the rule. */
export function useEstimateSelection(routeParams, today) {
  const customerRows = useCustomerRows(selectEstimateRows, routeParams);
  const userId = useSelector((state) => selectActor(state)?.userId);
  const rows = useMemo(() => customerRows.filter(isBillable), [customerRows]);
  const [choicesById, setChoicesById] = useState({});
  const preselection = { ...routeParams, userId, today };

  const isSelected = (row) => choicesById[row.id] ?? isPreselected(row, preselection);
  const selectRows = useCallback((changedRows, isChosen) => {
    const choices = Object.fromEntries(changedRows.map(({ id }) => [id, isChosen]));
    setChoicesById((current) => ({ ...current, ...choices }));
  }, []);

  return {
    rows,
    /** Oldest first, which is the order on the invoice. */
    selectedRows: rows.filter(isSelected).reverse(),
    declinedCount: customerRows.filter((row) => row.declined && !row.deletedAt).length,
    isSelected,
    selectRows,
  };
}
