// On Hermes, every call of localeCompare creates a collator, which makes a sort slow.
const collator = new Intl.Collator('en-US');

export const compareAlphabetically = (first, second) => collator.compare(first, second);

export const compareNames = (first, second) => compareAlphabetically(first.name, second.name);
