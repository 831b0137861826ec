import { useDispatch } from 'react-redux';
import { showUndoToast } from '../../components/toast/showToast.js';
import {
  deleteDraft,
  deleteDraftIfEmpty,
  restoreDraft,
  setEstimateDeclined,
} from '../../redux/estimates/estimateThunks.js';
import { withErrorToast } from './withErrorToast.js';

export function useDraftActions() {
  const dispatch = useDispatch();
  const undoDeletion = withErrorToast((estimateId) => dispatch(restoreDraft(estimateId)));

  return {
    deleteWithUndo: withErrorToast(async ({ id, number }) => {
      await dispatch(deleteDraft(id));
      showUndoToast(`Draft ${number} deleted`, () => undoDeletion(id));
    }),

    deleteIfEmpty: withErrorToast(async (estimateId) => {
      const wasDeleted = await dispatch(deleteDraftIfEmpty(estimateId));
      if (wasDeleted) showUndoToast('Car with no damage removed', () => undoDeletion(estimateId));
    }),

    toggleDeclined: withErrorToast(({ id, declined }) =>
      dispatch(setEstimateDeclined({ estimateId: id, declined: !declined })),
    ),
  };
}
