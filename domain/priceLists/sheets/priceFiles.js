import { capitalizeText } from '../../text/capitalizeText.js';

export const MAX_PRICE_FILE_BYTES = 1024 * 1024;
export const PRICE_FILE_TOO_LARGE_MESSAGE = 'A price file can be 1 MB at most';

export const PRICE_FILE_MIME_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export function getPriceFileName(listName, format) {
  const words = listName.toLowerCase().match(/[a-z0-9]+/g) ?? ['hail-matrix'];
  return `${words.join('-')}.${format}`;
}

/** "spring_hail-2027.xlsx" → "Spring hail 2027". */
export function getListNameFromFileName(fileName) {
  const name = fileName
    .replace(/\.\w+$/, '')
    .replace(/[_-]+/g, ' ')
    .trim();
  return capitalizeText(name);
}
