// On Hermes, every call of localeCompare creates a collator, which makes a sort slow.
const collator = new Intl.Collator('en-US');

export const compareText = (first, second) => collator.compare(first, second);

export const compareNames = (first, second) => compareText(first.name, second.name);
