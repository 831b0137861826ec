import { pickFields } from '../sync/pickFields.js';
import { collectionSchemas } from './collectionSchemas.js';
import { estimateFieldSchemas } from './estimateSchemas.js';

// A photo item is only valid together with its file, so photos are copied by the upload queue.
const COPIED_NAMES = Object.keys({ ...estimateFieldSchemas, ...collectionSchemas }).filter(
  (name) => !['deletedAt', 'photos'].includes(name),
);

/** Returns the creating patch, apart from `number`, of a draft with the same details and damage. */
export function buildDraftCopy(estimate) {
  return pickFields(estimate, COPIED_NAMES);
}
