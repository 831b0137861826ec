import { mergePrices } from '@dentwright/domain/priceLists/mergePrices.js';
import { pricesSchema } from '@dentwright/domain/priceLists/pricesSchema.js';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { z } from 'zod';
import { showToast } from '../../../components/toast/showToast.js';
import { savePrices } from '../../../redux/prices/priceThunks.js';
import { useServerForm } from '../../shared/forms/useServerForm.js';

const editorSchema = z.object({ lists: z.array(pricesSchema) });

const listPrices = (priceLists) => priceLists.map((priceList) => priceList.prices);
const joinVersionIds = (priceLists) => priceLists.map((list) => list.currentVersionId).join();

/**
 * A form, `{lists: [prices]}`, over `storedLists` that saves them as new versions. When another
 * device saves first, the unsaved edits are applied on top of its prices for the owner to review.
 */
export function usePriceEditor(storedLists) {
  const dispatch = useDispatch();
  const baseListsRef = useRef(storedLists);
  const storedVersionIds = joinVersionIds(storedLists);
  const handledVersionIdsRef = useRef(storedVersionIds);
  const [wasMerged, setWasMerged] = useState(false);
  const { form, request, submit } = useServerForm({
    schema: editorSchema,
    defaultValues: { lists: listPrices(storedLists) },
    send: saveLists,
  });
  const { isDirty } = form.formState;

  /** Replaces the form's prices as an unsaved edit. */
  function setLists(lists) {
    form.reset({ lists }, { keepDefaultValues: true });
  }

  /** Moves the form onto `nextBaseLists`, keeping what was edited since `previousPrices`. */
  function rebaseForm(previousPrices, nextBaseLists) {
    const remote = listPrices(nextBaseLists);
    const merged = mergePrices({ base: previousPrices, local: form.getValues('lists'), remote });
    baseListsRef.current = nextBaseLists;
    form.reset({ lists: remote });
    setLists(merged);
  }

  async function saveLists({ lists }) {
    const items = baseListsRef.current.map(({ id, currentVersionId }, index) => ({
      priceListId: id,
      baseVersionId: currentVersionId,
      prices: lists[index],
    }));
    const response = await dispatch(savePrices(items));
    rebaseForm(lists, response.items);
    setWasMerged(false);
    showToast({ message: 'Prices saved' });
  }

  // Only a change in the store counts: it lags behind the form when the sync after a save fails.
  const adoptStoredVersions = useEffectEvent(() => {
    if (storedVersionIds === handledVersionIdsRef.current) return;
    handledVersionIdsRef.current = storedVersionIds;
    if (storedVersionIds === joinVersionIds(baseListsRef.current)) return;
    rebaseForm(listPrices(baseListsRef.current), storedLists);
    setWasMerged(isDirty);
    request.reset();
  });

  useEffect(() => {
    if (!request.isBusy) adoptStoredVersions();
  }, [storedVersionIds, request.isBusy]);

  /** Runs `action` only while the form is valid, so that no error is left on a hidden section. */
  async function runIfValid(action) {
    await form.handleSubmit(() => action())();
  }

  return { form, request, submit, isDirty, wasMerged: wasMerged && isDirty, setLists, runIfValid };
}
