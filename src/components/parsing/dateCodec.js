import { isExists } from 'date-fns/isExists';

const SEPARATED_DATE_PATTERN = /^(\d{1,2})[/.-](\d{1,2})[/.-](\d{4}|\d{2})$/;
const DIGITS_ONLY_DATE_PATTERN = /^(\d{2})(\d{2})(\d{4}|\d{2})$/;

/** Converts between month/day/year text and an ISO date. Separators are optional. */
export const dateCodec = {
  format(isoDate) {
    const [year, month, day] = isoDate.split('-');
    return `${month}/${day}/${year}`;
  },

  parse(text) {
    const match = SEPARATED_DATE_PATTERN.exec(text) ?? DIGITS_ONLY_DATE_PATTERN.exec(text);
    if (!match) return { error: 'Enter the date as MM/DD/YYYY' };

    const [, month, day, typedYear] = match;
    const year = typedYear.padStart(4, '20');
    if (!isExists(Number(year), Number(month) - 1, Number(day))) {
      return { error: 'There is no such date. Enter it as MM/DD/YYYY' };
    }
    return { value: `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` };
  },
};
