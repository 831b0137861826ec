/** A hail sheet prices left and right panels alike, so it has one table per panel group. */
export const PANEL_GROUPS = [
  { key: 'hood', label: 'Hood', panelKeys: ['hood'] },
  { key: 'roof', label: 'Roof', panelKeys: ['roof'] },
  { key: 'deck_lid', label: 'Deck lid', panelKeys: ['trunk'] },
  { key: 'roof_rail', label: 'Roof rail', panelKeys: ['l_rail', 'r_rail'] },
  { key: 'fender', label: 'Fender', panelKeys: ['l_fender', 'r_fender'] },
  { key: 'door', label: 'Door', panelKeys: ['lf_door', 'rf_door', 'lr_door', 'rr_door'] },
  { key: 'quarter_panel', label: 'Quarter panel', panelKeys: ['l_quarter', 'r_quarter'] },
  { key: 'cab_corner', label: 'Cab corner', panelKeys: ['l_cab_corner', 'r_cab_corner'] },
  { key: 'cowl_other', label: 'Cowl / other', panelKeys: ['cowl', 'front_bumper', 'rear_bumper'] },
];

export const PANEL_GROUP_KEYS = PANEL_GROUPS.map((group) => group.key);

export const PANEL_GROUP_LABELS = Object.fromEntries(
  PANEL_GROUPS.map((group) => [group.key, group.label]),
);

export const PANEL_GROUP_BY_PANEL_KEY = Object.fromEntries(
  PANEL_GROUPS.flatMap((group) => group.panelKeys.map((panelKey) => [panelKey, group.key])),
);
