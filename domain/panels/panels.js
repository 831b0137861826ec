export const BODY_STYLES = ['sedan', 'suv', 'pickup', 'van'];
export const BODY_STYLE_LABELS = { sedan: 'Sedan', suv: 'SUV', pickup: 'Pickup', van: 'Van' };

export const DENT_SIZES = ['dime', 'nickel', 'quarter', 'half'];
export const DENT_SIZE_LABELS = {
  dime: 'Dime',
  nickel: 'Nickel',
  quarter: 'Quarter',
  half: 'Half-dollar',
};

/** Key order is the order in which documents and lists show panels. */
const PANEL_LABELS = {
  hood: 'Hood',
  cowl: 'Cowl',
  roof: 'Roof',
  trunk: 'Deck lid',
  l_rail: 'Left rail',
  r_rail: 'Right rail',
  l_fender: 'Left fender',
  r_fender: 'Right fender',
  lf_door: 'Left front door',
  rf_door: 'Right front door',
  lr_door: 'Left rear door',
  rr_door: 'Right rear door',
  l_cab_corner: 'Left cab corner',
  r_cab_corner: 'Right cab corner',
  l_quarter: 'Left quarter',
  r_quarter: 'Right quarter',
  front_bumper: 'Front bumper',
  rear_bumper: 'Rear bumper',
};

const PANEL_LABELS_BY_BODY_STYLE = {
  suv: { trunk: 'Liftgate' },
  pickup: { trunk: 'Tailgate', l_quarter: 'Left bedside', r_quarter: 'Right bedside' },
  van: { trunk: 'Rear doors', lr_door: 'Left sliding door', rr_door: 'Right sliding door' },
};

const PICKUP_ONLY_PANEL_KEYS = ['l_cab_corner', 'r_cab_corner'];

export const PANEL_KEYS = Object.keys(PANEL_LABELS);

const COMMON_PANEL_KEYS = PANEL_KEYS.filter((key) => !PICKUP_ONLY_PANEL_KEYS.includes(key));

export function listPanelKeys(bodyStyle) {
  return bodyStyle === 'pickup' ? PANEL_KEYS : COMMON_PANEL_KEYS;
}

export function getPanelLabel(panelKey, bodyStyle) {
  return PANEL_LABELS_BY_BODY_STYLE[bodyStyle]?.[panelKey] ?? PANEL_LABELS[panelKey];
}

/** The panels of `bodyStyle`, plus any of `markedPanelKeys` that were entered under another one. */
export function listVisiblePanelKeys(bodyStyle, markedPanelKeys) {
  const ownKeys = listPanelKeys(bodyStyle);
  return PANEL_KEYS.filter((key) => ownKeys.includes(key) || markedPanelKeys.includes(key));
}
