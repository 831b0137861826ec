/** Selected by the panel's `aluminum` flag; every other markup is an item in `estimate.markups`. */
export const ALUMINUM_MARKUP_KEY = 'aluminum';
export const LARGE_ROOF_MARKUP_KEY = 'large_roof';

export const STANDARD_MARKUPS = [
  { key: ALUMINUM_MARKUP_KEY, name: 'Aluminum', pct: 25 },
  { key: 'high_strength_steel', name: 'High-strength steel', pct: 25 },
  { key: 'limited_access', name: 'Double metal or limited access', pct: 25 },
  { key: 'glue_pull', name: 'Glue pull', pct: 25 },
  { key: 'body_line', name: 'Body line', pct: 25 },
  { key: 'deep', name: 'Deep dent', pct: 30 },
  { key: LARGE_ROOF_MARKUP_KEY, name: 'Large roof', pct: 25 },
];
