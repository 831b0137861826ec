import { showUndoToast } from '../../components/toast/showToast.js';
import { editDamage, undoDamage } from '../../redux/damage/damageThunks.js';
import { useServices } from '../../services/ServicesContext.js';
import { useDispatchWithErrorToast } from '../shared/errors/useDispatchWithErrorToast.js';

/** Returns a function that applies a damage patch which adds a charge, and offers its Undo. */
export function useUndoableCharge(estimateId) {
  const dispatchWithErrorToast = useDispatchWithErrorToast();
  const { ids } = useServices();

  return function addCharge(patch, message) {
    const entryId = ids.createId();
    dispatchWithErrorToast(editDamage({ estimateId, patch, undoEntryId: entryId }));
    showUndoToast(message, () => dispatchWithErrorToast(undoDamage({ estimateId, entryId })));
  };
}
