/** One walk around the vehicle from the hood, left side first. Hail rarely dents a bumper. */
const WALK_ORDER = [
  'hood',
  'cowl',
  'l_fender',
  'lf_door',
  'lr_door',
  'l_rail',
  'roof',
  'l_cab_corner',
  'l_quarter',
  'trunk',
  'r_quarter',
  'r_cab_corner',
  'r_rail',
  'rr_door',
  'rf_door',
  'r_fender',
  'front_bumper',
  'rear_bumper',
];

/** Returns the key in `visiblePanelKeys` that follows `panelKey` on the walk, wrapping at the end. */
export function getNextPanelKey(panelKey, visiblePanelKeys) {
  const orderedKeys = WALK_ORDER.filter((key) => visiblePanelKeys.includes(key));
  return orderedKeys[(orderedKeys.indexOf(panelKey) + 1) % orderedKeys.length];
}
