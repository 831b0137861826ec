import { formatCentsPlain } from '@dentwright/domain/money/formatMoney.js';
import { parseMoney } from '@dentwright/domain/money/parseMoney.js';

export const moneyCodec = {
  format: formatCentsPlain,
  parse(text) {
    const { cents, error } = parseMoney(text);
    return error ? { error } : { value: cents };
  },
};
