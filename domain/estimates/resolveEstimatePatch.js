import { assertOverridesHaveReasons } from '../panels/overrides.js';
import { getPanelLabel } from '../panels/panels.js';
import { ChangeRefusedError, createInvalidInputError } from '../sync/ChangeRefusedError.js';
import { applyPatch, listItems } from '../sync/patch.js';
import { MAX_COLLECTION_ITEMS, MAX_PHOTOS_PER_PANEL } from '../validation/limits.js';
import { createYearSchema } from './estimateSchemas.js';
import { findCollectionIssue } from './findCollectionIssue.js';
import { canDeleteEstimate, canEditEstimate, createReadOnlyError } from './status.js';

const PRICING_FIELDS = ['workType', 'priceListId', 'priceListVersionId'];

/** A photo taken before another phone invoiced the estimate arrives late and changes no price. */
function addsOnlyPhotos(estimate, patch) {
  const { photos, ...otherFields } = patch;
  if (!photos || Object.keys(otherFields).length > 0) return false;
  return Object.keys(photos).every((photoId) => !estimate.photos?.[photoId]);
}

function assertStatusAllowsPatch(actor, estimate, patch) {
  if (!canEditEstimate(actor, estimate) && !addsOnlyPhotos(estimate, patch)) {
    throw createReadOnlyError();
  }
  if (patch.deletedAt && !canDeleteEstimate(estimate)) {
    throw new ChangeRefusedError('not_a_draft', 'Only a draft can be deleted');
  }
  if (patch.declined && estimate.status !== 'draft') {
    throw new ChangeRefusedError('not_a_draft', 'Only a draft can be flagged as declined');
  }
}

function assertValidYear(year, now) {
  const { error } = createYearSchema(now).safeParse(year);
  if (error) throw createInvalidInputError({ year: error.issues[0].message });
}

function assertValidCollections(patched, patch) {
  const issue = findCollectionIssue(patched, patch);
  if (issue) throw createInvalidInputError({ [issue.path.join('.')]: issue.message });
}

/** Each override adds a history event, which no other limit bounds. */
function assertOverrideLimit({ history = {} }) {
  const overrides = Object.values(history).filter(({ type }) => type === 'priceOverridden');
  if (overrides.length < MAX_COLLECTION_ITEMS) return;
  const message = `An estimate's prices can be overridden ${MAX_COLLECTION_ITEMS} times at most`;
  throw new ChangeRefusedError('too_large', message);
}

function assertPhotoLimit(patched, photosPatch) {
  const photos = listItems(patched.photos);
  const addedPhotos = photos.filter((photo) => photo.panelKey && photosPatch[photo.id]);
  for (const panelKey of new Set(addedPhotos.map((photo) => photo.panelKey))) {
    if (photos.filter((photo) => photo.panelKey === panelKey).length > MAX_PHOTOS_PER_PANEL) {
      const label = getPanelLabel(panelKey, patched.bodyStyle);
      throw new ChangeRefusedError(
        'too_many_photos',
        `${label} already has ${MAX_PHOTOS_PER_PANEL} photos`,
      );
    }
  }
}

/** Fields that merge as one value must all carry the edit's timestamp, so all of them are set. */
function completeFieldGroups(patched, patch) {
  const groupFields = {};
  if (PRICING_FIELDS.some((field) => field in patch)) {
    for (const field of PRICING_FIELDS) groupFields[field] = patched[field] ?? null;
  }
  if ('adjustmentPct' in patch || 'adjustmentCents' in patch) {
    if (patch.adjustmentPct && patch.adjustmentCents) {
      throw createInvalidInputError({ adjustmentCents: 'Use a percent or an amount, not both' });
    }
    groupFields.adjustmentPct = patch.adjustmentPct ?? 0;
    groupFields.adjustmentCents = patch.adjustmentCents ?? 0;
  }
  return groupFields;
}

function buildEditHistory({ actor, record, patched, patch, change }) {
  const event = { occurredAt: change.updatedAt, userId: actor.userId };
  const history = record ? {} : { created: { ...event, type: 'created' } };
  for (const panelKey of Object.keys(patch.panels ?? {})) {
    const previous = record?.panels?.[panelKey] ?? {};
    const { overrideCents = null, overrideReason = '' } = patched.panels[panelKey];
    const isPriceChanged = overrideCents !== (previous.overrideCents ?? null);
    const isReasonChanged =
      overrideCents !== null && overrideReason !== (previous.overrideReason ?? '');
    if (!isPriceChanged && !isReasonChanged) continue;
    assertOverrideLimit(patched);
    history[`${change.id}:${panelKey}`] = {
      ...event,
      type: 'priceOverridden',
      panelKey,
      cents: overrideCents,
      reason: overrideReason,
    };
  }
  return Object.keys(history).length > 0 ? { history } : {};
}

/** Checks an edit against the estimate's status and limits, and returns the patch to apply. */
export function resolveEstimatePatch({ actor, record, patch, change, now }) {
  if (record) assertStatusAllowsPatch(actor, record, patch);
  if ('year' in patch) assertValidYear(patch.year, now);
  if (patch.panels) assertOverridesHaveReasons(patch.panels);
  const patched = applyPatch(record, patch);
  assertValidCollections(patched, patch);
  if (patch.photos) assertPhotoLimit(patched, patch.photos);
  return Object.assign(
    record ? {} : { status: 'draft' },
    patch,
    completeFieldGroups(patched, patch),
    buildEditHistory({ actor, record, patched, patch, change }),
  );
}
