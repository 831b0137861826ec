import { lacksHailSize } from '../panels/hailSizes.js';
import { getPanelLabel } from '../panels/panels.js';
import { collectDamage } from '../pricing/collectDamage.js';
import { priceEstimate } from '../pricing/priceEstimate.js';
import { getRiItemCents } from '../pricing/riItems.js';
import { applyPatch, listItems } from '../sync/patch.js';
import { MAX_PRICE_CENTS } from '../validation/limits.js';
import { priceUnderOtherList } from './compareLists.js';
import { HINT_RULES } from './hintRules.js';

/** Proposes the first other list that prices the whole panel, and for more than it has now. */
function suggestPanelPrice({ estimate, damage, currentCents, alternatives }) {
  const { panelKey } = damage;
  const hint = {
    key: `unpriced:${panelKey}`,
    panelKey,
    title: `${getPanelLabel(panelKey, estimate.bodyStyle)} is not priced`,
  };
  const alternative = alternatives.find(({ panels }) => {
    const { needsPrice, subtotalCents } = panels[panelKey];
    return !needsPrice && subtotalCents > currentCents && subtotalCents <= MAX_PRICE_CENTS;
  });
  if (!alternative) return { ...hint, reason: 'None of your lists covers it.', patch: null };

  const riCents = damage.riItems.reduce((sum, item) => sum + getRiItemCents(item), damage.riCents);
  const overrideCents = alternative.panels[panelKey].subtotalCents - riCents;
  return {
    ...hint,
    reason: `Use the price from ${alternative.name}.`,
    patch: {
      panels: { [panelKey]: { overrideCents, overrideReason: 'Priced from another list' } },
    },
  };
}

function suggestPanelPrices({ estimate, prices, damages, pricedEstimate, otherLists }) {
  if (pricedEstimate.unpricedCount === 0) return [];
  // A flat rate prices anything, so it is no guide to damage that is off another list's scale.
  const alternatives = otherLists
    .filter(({ prices }) => prices.listType !== 'flat')
    .map(({ name, prices }) => ({ name, panels: priceUnderOtherList(estimate, prices).panels }));
  return damages.flatMap((damage) => {
    const { needsPrice, subtotalCents } = pricedEstimate.panels[damage.panelKey];
    // The list has a price for it as soon as it has a size.
    const needsSize = prices.listType === 'hailByPanel' && lacksHailSize(damage);
    return needsPrice && !needsSize
      ? suggestPanelPrice({ estimate, damage, currentCents: subtotalCents, alternatives })
      : [];
  });
}

/** Unpriced panels come first, then the largest amounts. */
function getHintPriority(hint) {
  return hint.panelKey ? Number.MAX_SAFE_INTEGER : hint.cents;
}

/**
 * Lists the charges that an estimate probably misses, as `{key, title, reason, patch, cents}`.
 * `cents` is exactly what applying `patch` adds to the total. For an unpriced panel that none of
 * `otherLists` (`{name, prices}`) covers, both are null and the hint has its `panelKey`.
 */
export function listFairPayHints({ estimate, prices, otherLists, riCatalog, riRateCents }) {
  if (!prices) return [];
  const pricedEstimate = priceEstimate(estimate, prices);
  const damages = collectDamage(estimate);
  const dentedPanels = damages.filter(({ panelKey, dentCount }) => {
    const { subtotalCents, needsPrice, included } = pricedEstimate.panels[panelKey];
    return dentCount > 0 && (subtotalCents > 0 || needsPrice || included);
  });
  const dismissedKeys = listItems(estimate.dismissedHints).map((item) => item.id);
  const getAddedCents = (patch) =>
    priceEstimate(applyPatch(estimate, patch), prices).totalCents - pricedEstimate.totalCents;

  return [
    ...suggestPanelPrices({ estimate, prices, damages, pricedEstimate, otherLists }),
    ...HINT_RULES.flatMap((rule) =>
      rule({ estimate, prices, dentedPanels, riCatalog, riRateCents }),
    ),
  ]
    .filter((hint) => !dismissedKeys.includes(hint.key))
    .map((hint) => ({ ...hint, cents: hint.patch && getAddedCents(hint.patch) }))
    .filter((hint) => hint.cents === null || hint.cents > 0)
    .sort((first, second) => getHintPriority(second) - getHintPriority(first));
}
