const PANEL_GROUP_ALIASES = {
  hood: ['hood', 'bonnet'],
  roof: ['roof'],
  deck_lid: [
    'decklid',
    'deck',
    'trunk',
    'trunklid',
    'boot',
    'liftgate',
    'tailgate',
    'gate',
    'hatch',
  ],
  roof_rail: ['roofrail', 'rail', 'siderail', 'cantrail', 'uniside'],
  fender: ['fender', 'wing'],
  door: ['door'],
  quarter_panel: ['quarter', 'qtr', 'bedside', 'boxside'],
  cab_corner: ['cabcorner'],
  cowl_other: ['cowlother', 'cowl', 'other'],
};

/** Words that do not change which table a panel name means. */
const IGNORED_PANEL_WORD = /^(left|right|front|rear|[lr][tfrh]?|panels?|each|per)$/;

const SIZE_PATTERNS = {
  dime: /^(dimes?|dm?|10 ?(c|cents?)?)$/,
  nickel: /^(nickels?|nickles?|nkl|n|5 ?(c|cents?)?)$/,
  quarter: /^(quarters?|qtr|q|25 ?(c|cents?)?)$/,
  half: /^((half|hlf|1 2) ?(dollars?|dlr)?|hd?|50 ?(c|cents?)?)$/,
};

const COLUMN_ROLE_PATTERNS = {
  panel: /^(body |vehicle )?(panels?|parts?|location|area)( ?name)?$/,
  min: /^(dents? ?|count ?)?(min|minimum|from|low)( ?dents?)?( ?count)?$/,
  max: /^(dents? ?|count ?)?(max|maximum|to|high)( ?dents?)?( ?count)?$/,
  bracket: /^((no|number) )?(of )?(dents?|(dent )?(count|range|bracket)|qty|quantity)$/,
  size: /^(dent |majority )?size$/,
  price: /^(price|amount|rate|cost)( usd)?$/,
};

function splitWords(text) {
  return text.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];
}

function findKeyByPattern(patterns, text) {
  return Object.keys(patterns).find((key) => patterns[key].test(text)) ?? null;
}

function findPanelGroup(name) {
  return Object.keys(PANEL_GROUP_ALIASES).find((key) => PANEL_GROUP_ALIASES[key].includes(name));
}

/**
 * Returns the panel groups that a cell names ("Deck lid / Lift gate", "Fenders & doors"), or null.
 * Every part must be known, so that "Roof (SUV)" is reported and not read as the plain roof.
 */
export function parsePanelGroups(text) {
  const panelGroups = text
    .split(/[/&,()]|\b(?:and|or)\b/i)
    .map((part) => splitWords(part).filter((word) => !IGNORED_PANEL_WORD.test(word)))
    .filter((words) => words.length > 0)
    .map((words) => findPanelGroup(words.join('').replace(/s$/, '')));
  return panelGroups.length > 0 && panelGroups.every(Boolean) ? [...new Set(panelGroups)] : null;
}

export function parseSize(text) {
  // A bare number is a count or a price; "25¢" is a coin.
  if (!/[a-z¢]/i.test(text)) return null;
  const words = splitWords(text).filter((word) => !/^(sized?|price|usd|dents?)$/.test(word));
  return findKeyByPattern(SIZE_PATTERNS, words.join(' '));
}

export function parseColumnRole(text) {
  return findKeyByPattern(COLUMN_ROLE_PATTERNS, splitWords(text).join(' '));
}
