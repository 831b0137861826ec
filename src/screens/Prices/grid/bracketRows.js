import { formatBracket } from '@dentwright/domain/priceLists/countBrackets.js';

export function getBracketRowLabels(bracket) {
  const label = formatBracket(bracket);
  return { label, spokenLabel: `${label} ${bracket.max === 1 ? 'dent' : 'dents'}` };
}
