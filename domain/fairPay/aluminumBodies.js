/** Models whose outer body panels are all aluminum, from the given model year on. */
const ALUMINUM_BODIES = [
  { pattern: /^ford f ?150/, firstYear: 2015 },
  { pattern: /^ford (f ?[2345]50|super duty)/, firstYear: 2017 },
  { pattern: /^(ford expedition|lincoln navigator)/, firstYear: 2018 },
  { pattern: /^tesla model [sx]\b/, firstYear: 2012 },
];

export function hasAluminumBody({ year, make = '', model = '' }) {
  const name = `${make} ${model}`.toLowerCase().replace(/[\s-]+/g, ' ');
  return ALUMINUM_BODIES.some(({ pattern, firstYear }) => year >= firstYear && pattern.test(name));
}
