// React Native does not provide these, so a dependency that needs one must fail here too.
delete globalThis.TextDecoder;
delete globalThis.structuredClone;
delete Array.prototype.toSorted;
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  delete Intl[name];
}
