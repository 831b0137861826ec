import { getPanelLabel } from '../panels/panels.js';
import { LARGE_ROOF_MARKUP_KEY } from '../priceLists/standardMarkups.js';
import { createChargePatch, createMarkupPatch } from '../pricing/panelRules.js';
import { createRiItemPatch } from '../pricing/riItems.js';
import { applyPatch, listItems } from '../sync/patch.js';
import { hasAluminumBody } from './aluminumBodies.js';

/** Parts that usually come off to reach a panel. Single dings rarely need the hail-only ones. */
const ACCESS_PARTS = [
  { key: 'headliner', pattern: /head ?liner/i, panelKeys: ['roof'], hailOnly: false },
  { key: 'insulator', pattern: /insulat|hood (liner|pad)/i, panelKeys: ['hood'], hailOnly: true },
  {
    key: 'tailLamp',
    pattern: /tail ?(lamp|light)/i,
    panelKeys: ['l_quarter', 'r_quarter'],
    hailOnly: true,
  },
];

const BUMPER_KEYS = ['front_bumper', 'rear_bumper'];

/** A plain R&I amount or a free line may already cover the part. */
function isPartBilled(estimate, damage, { pattern }) {
  const names = [
    ...listItems(estimate.riItems)
      .filter((item) => item.shared || item.panelKey === damage.panelKey)
      .map((item) => item.name),
    ...listItems(estimate.lines).map((line) => line.description),
  ];
  return damage.riCents > 0 || names.some((name) => pattern.test(name));
}

function suggestAccessParts({ estimate, dentedPanels, riCatalog, riRateCents }) {
  return dentedPanels.flatMap((damage) => {
    const { panelKey } = damage;
    const part = ACCESS_PARTS.find(({ panelKeys }) => panelKeys.includes(panelKey));
    if (!part || (part.hailOnly && estimate.workType !== 'hail')) return [];
    const catalogItem = riCatalog.find((item) => part.pattern.test(item.name));
    if (!catalogItem || isPartBilled(estimate, damage, part)) return [];
    return {
      key: `${part.key}:${panelKey}`,
      title: `${catalogItem.name} R&I`,
      reason: `${getPanelLabel(panelKey, estimate.bodyStyle)} dents usually need it out.`,
      patch: createRiItemPatch({ catalogItem, panelKey, rateCents: riRateCents }),
    };
  });
}

function suggestLargeRoof({ estimate, dentedPanels }) {
  const hasRoofDents = dentedPanels.some((damage) => damage.panelKey === 'roof');
  if (!hasRoofDents || !['suv', 'van'].includes(estimate.bodyStyle)) return [];
  return [
    {
      key: 'largeRoof',
      title: 'Large roof markup',
      reason: `${estimate.bodyStyle === 'suv' ? 'An SUV' : 'A van'} roof takes longer to reach.`,
      patch: createMarkupPatch({
        panelKey: 'roof',
        markupKey: LARGE_ROOF_MARKUP_KEY,
        selected: true,
      }),
    },
  ];
}

function suggestAluminum({ estimate, dentedPanels }) {
  if (!hasAluminumBody(estimate)) return [];
  const panelEntries = dentedPanels
    .filter((damage) => !damage.aluminum && !BUMPER_KEYS.includes(damage.panelKey))
    .map((damage) => [damage.panelKey, { aluminum: true }]);
  return [
    {
      key: 'aluminum',
      title: 'Aluminum markup',
      reason: `A ${estimate.year} ${estimate.make} ${estimate.model} has aluminum panels.`,
      patch: { panels: Object.fromEntries(panelEntries) },
    },
  ];
}

/** A charge that was added to or removed from any panel has been considered already. */
function suggestPanelCharges({ estimate, prices, dentedPanels }) {
  if (estimate.workType !== 'hail') return [];
  const consideredKeys = Object.values(estimate.charges ?? {}).map((item) => item.chargeKey);
  return prices.charges
    .filter((charge) => !charge.automatic && !consideredKeys.includes(charge.key))
    .map((charge) => ({
      key: `charge:${charge.key}`,
      title: charge.name,
      reason: 'It is on your price list, and on no panel yet.',
      patch: dentedPanels
        .map(({ panelKey }) =>
          createChargePatch({ panelKey, chargeKey: charge.key, selected: true }),
        )
        .reduce(applyPatch, {}),
    }));
}

/** Each rule returns candidates, `{key, title, reason, patch}`, which are then priced. */
export const HINT_RULES = [
  suggestAccessParts,
  suggestLargeRoof,
  suggestAluminum,
  suggestPanelCharges,
];
