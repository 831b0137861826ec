import { panelFieldSchemas } from '../estimates/collectionSchemas.js';
import { estimateCreateSchema, estimateFieldSchemas } from '../estimates/estimateSchemas.js';
import { findCollectionIssue } from '../estimates/findCollectionIssue.js';
import { pickFields } from '../sync/pickFields.js';

const INTERNAL_FIELDS = {
  notes: true,
  declined: true,
  deletedAt: true,
  photos: true,
  dismissedHints: true,
};
const INPUT_FIELDS = [
  'number',
  ...Object.keys(estimateFieldSchemas).filter((name) => !INTERNAL_FIELDS[name]),
];
const PANEL_INPUT_FIELDS = Object.keys(panelFieldSchemas).filter((name) => name !== 'note');
export const PRICED_COLLECTIONS = ['markups', 'charges', 'dents', 'riItems', 'lines'];

export const approvalInputsSchema = estimateCreateSchema
  .omit(INTERNAL_FIELDS)
  .superRefine((inputs, context) => {
    const issue = findCollectionIssue(inputs);
    if (issue) context.addIssue({ code: 'custom', ...issue });
  });

function pickPanelInputs(panel) {
  // An override of 0 is a price, while any other 0 is the field's empty value.
  const setFields = PANEL_INPUT_FIELDS.filter(
    (name) => panel[name] !== 0 || name === 'overrideCents',
  );
  return pickFields(panel, setFields);
}

/** A removed charge is kept, because it switches off a charge that its list adds automatically. */
function listItemInputs(estimate, collectionName) {
  return Object.entries(estimate[collectionName] ?? {})
    .filter(([, item]) => !item.removed || collectionName === 'charges')
    .map(([id, { removed, ...fields }]) => [id, removed ? { ...fields, removed } : fields]);
}

/**
 * Returns what the customer sees of an estimate, in the shape of an estimate, without internal
 * notes or empty values. It has the same price as the estimate.
 */
export function pickApprovalInputs(estimate) {
  const panels = Object.entries(estimate.panels ?? {})
    .map(([panelKey, panel]) => [panelKey, pickPanelInputs(panel)])
    .filter(([, panel]) => Object.keys(panel).length > 0);
  const inputs = {
    adjustmentPct: 0,
    adjustmentCents: 0,
    taxRatePct: 0,
    ...pickFields(estimate, INPUT_FIELDS),
    panels: Object.fromEntries(panels),
  };
  for (const name of PRICED_COLLECTIONS) {
    const items = listItemInputs(estimate, name);
    if (items.length > 0) inputs[name] = Object.fromEntries(items);
  }
  return inputs;
}
