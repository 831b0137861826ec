import Ban from 'lucide-react-native/icons/ban';
import { useDispatch } from 'react-redux';
import { showUndoToast } from '../../../components/toast/showToast.js';
import {
  deleteDraft,
  deleteDraftIfEmpty,
  restoreDraft,
  setEstimateDeclined,
} from '../../../redux/estimates/estimateThunks.js';
import { withErrorToast } from '../errors/withErrorToast.js';

export function useDraftActions() {
  const dispatch = useDispatch();
  const undoDeletion = withErrorToast((estimateId) => dispatch(restoreDraft(estimateId)));

  const setDeclined = withErrorToast((estimateId, declined) =>
    dispatch(setEstimateDeclined({ estimateId, declined })),
  );

  return {
    deleteWithUndo: withErrorToast(async ({ id, number }) => {
      await dispatch(deleteDraft(id));
      showUndoToast(`Draft ${number} deleted`, () => undoDeletion(id));
    }),

    deleteIfEmpty: withErrorToast(async (estimateId) => {
      const wasDeleted = await dispatch(deleteDraftIfEmpty(estimateId));
      if (wasDeleted) showUndoToast('Car with no damage removed', () => undoDeletion(estimateId));
    }),

    getDeclinedMenuItem: ({ id, declined }) => ({
      label: declined ? 'Mark not declined' : 'Mark declined',
      description: declined ? undefined : 'Keeps it off invoices',
      icon: Ban,
      onPress: () => setDeclined(id, !declined),
    }),
  };
}
