export const STARTER_RI_RATE_CENTS = 6000;

const DOORS = ['lf_door', 'rf_door', 'lr_door', 'rr_door'];
const FENDERS = ['l_fender', 'r_fender'];
const QUARTERS = ['l_quarter', 'r_quarter'];
const ROOF_AND_RAILS = ['roof', 'l_rail', 'r_rail'];

export const STARTER_RI_CATALOG = [
  { name: 'Headliner', hours: 3, panelKeys: ROOF_AND_RAILS, shared: true },
  { name: 'Roof rack', hours: 0.8, panelKeys: ROOF_AND_RAILS, shared: true },
  { name: 'Sunroof', hours: 1.5, panelKeys: ['roof'] },
  { name: 'Antenna', hours: 0.3, panelKeys: ['roof'] },
  { name: 'Hood', hours: 1.2, panelKeys: ['hood'] },
  { name: 'Hood insulator', hours: 0.3, panelKeys: ['hood'] },
  { name: 'Wipers and cowl cover', hours: 0.6, panelKeys: ['cowl'] },
  { name: 'Deck lid or liftgate', hours: 1, panelKeys: ['trunk'] },
  { name: 'Lid trim', hours: 0.4, panelKeys: ['trunk'] },
  { name: 'Headlamp', hours: 0.5, panelKeys: FENDERS },
  { name: 'Wheel liner', hours: 0.4, panelKeys: [...FENDERS, ...QUARTERS] },
  { name: 'Door trim panel', hours: 0.5, panelKeys: DOORS },
  { name: 'Belt molding', hours: 0.3, panelKeys: DOORS },
  { name: 'Tail lamp', hours: 0.3, panelKeys: QUARTERS },
  { name: 'Interior trim', hours: 0.6, panelKeys: [...QUARTERS, 'l_cab_corner', 'r_cab_corner'] },
  { name: 'Bumper cover', hours: 1.2, panelKeys: ['front_bumper', 'rear_bumper'] },
].map((item) => ({ flatCents: null, shared: false, ...item }));
