const MAX_QUOTED_LENGTH = 40;

/** 0 → "A", 26 → "AA". */
function getColumnName(columnIndex) {
  const letter = String.fromCharCode(65 + (columnIndex % 26));
  return columnIndex < 26 ? letter : getColumnName(Math.floor(columnIndex / 26) - 1) + letter;
}

export function quoteCell(text) {
  return text.length > MAX_QUOTED_LENGTH ? `“${text.slice(0, MAX_QUOTED_LENGTH)}…”` : `“${text}”`;
}

export function createWarning(rowNumber, columnIndex, text) {
  const column = getColumnName(columnIndex);
  return { row: rowNumber, column, message: `Row ${rowNumber}, column ${column}: ${text}` };
}

export function createFileWarning(message) {
  return { row: null, column: null, message };
}
