import { collectDamage, listItemsById } from './collectDamage.js';

/** True once any panel holds dents or a charge. Notes, markups and free lines do not count. */
export function hasDamage(estimate) {
  return (
    listItemsById(estimate.riItems).length > 0 ||
    collectDamage(estimate).some(
      (damage) =>
        damage.dentCount > 0 ||
        damage.riCents > 0 ||
        damage.notRepairable ||
        damage.overrideCents !== null ||
        damage.chargeKeys.length > 0,
    )
  );
}
