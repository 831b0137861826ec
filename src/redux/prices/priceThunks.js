import { getDefaultListField } from '@dentwright/domain/priceLists/priceLists.js';
import {
  getPriceFileName,
  PRICE_FILE_MIME_TYPES,
} from '@dentwright/domain/priceLists/sheets/priceFiles.js';
import {
  describePriceListExport,
  patchPriceList,
  postPriceFile,
  postPriceList,
  postPriceListCopy,
  postPriceVersions,
} from '../../services/api/priceApi.js';
import { editEstimate } from '../estimates/editEstimate.js';
import { editRecord } from '../records/recordThunks.js';
import { editSettings } from '../settings/editSettings.js';
import { syncNow } from '../sync/syncThunks.js';

/** Only the server writes price lists, so a sync follows each request to bring in the records. */
function requestThenSync(sendRequest) {
  return async (dispatch, getState, { api }) => {
    try {
      const response = await sendRequest(api);
      await dispatch(syncNow());
      return response;
    } catch (error) {
      if (error.code === 'stale_prices') await dispatch(syncNow());
      throw error;
    }
  };
}

export function createPriceList(fields) {
  return requestThenSync((api) => postPriceList(api, fields));
}

export function updatePriceList(priceListId, fields) {
  return requestThenSync((api) => patchPriceList(api, priceListId, fields));
}

export function duplicatePriceList(priceListId, name) {
  return requestThenSync((api) => postPriceListCopy(api, priceListId, name));
}

/** `items` are `{priceListId, baseVersionId, prices}`. */
export function savePrices(items) {
  return requestThenSync((api) => postPriceVersions(api, items));
}

export function readPriceFile(filePart) {
  return (dispatch, getState, { api }) => postPriceFile(api, filePart);
}

export function exportPriceList(priceList, format) {
  return (dispatch, getState, { api, share }) =>
    share.shareDownload({
      request: describePriceListExport(api, priceList.id, format),
      fileName: getPriceFileName(priceList.name, format),
      mimeType: PRICE_FILE_MIME_TYPES[format],
    });
}

export function setDefaultPriceList(workType, priceListId) {
  const patch = { [getDefaultListField(workType)]: priceListId };
  return editSettings(patch);
}

export function setRiRate(riRateCents) {
  return editSettings({ riRateCents });
}

export function createRiCatalogItem(fields) {
  return (dispatch, getState, { ids }) =>
    dispatch(
      editRecord({ kind: 'riCatalogItem', id: ids.createId(), patch: fields, create: true }),
    );
}

export function updateRiCatalogItem(id, fields) {
  return editRecord({ kind: 'riCatalogItem', id, patch: fields });
}

/** `damagePatch` is saved in the same edit, for damage that the new list needs in more detail. */
export function setEstimatePricing(estimateId, { priceListId, priceListVersionId }, damagePatch) {
  return editEstimate(estimateId, { priceListId, priceListVersionId, ...damagePatch });
}

export function setHintDismissed({ estimateId, hintKey, dismissed }) {
  const patch = { dismissedHints: { [hintKey]: { removed: !dismissed } } };
  return editEstimate(estimateId, patch);
}
