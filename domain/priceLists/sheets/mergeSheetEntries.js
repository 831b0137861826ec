import { formatCents } from '../../money/formatMoney.js';
import { MAX_DENT_COUNT } from '../../validation/limits.js';
import { findOverlappingBracket, formatBracket } from '../countBrackets.js';
import { PANEL_GROUP_LABELS } from '../panelGroups.js';
import { MAX_BRACKETS } from '../pricesSchema.js';
import { createWarning } from './sheetWarnings.js';

/** Sheets write the first bracket as "0-5" and an open one as "201-9999". */
function clampBracket({ min, max }) {
  return { min: Math.max(min, 1), max: max > MAX_DENT_COUNT ? null : max };
}

function findBracketProblem(bracket, panelBrackets) {
  if (bracket.min > (bracket.max ?? MAX_DENT_COUNT)) {
    return `is not a range within 1–${MAX_DENT_COUNT}`;
  }
  const overlapping = findOverlappingBracket(panelBrackets, bracket);
  if (overlapping) return `overlaps ${formatBracket(overlapping)} in row ${overlapping.rowNumber}`;
  return panelBrackets.length < MAX_BRACKETS
    ? null
    : `is past the limit of ${MAX_BRACKETS} brackets`;
}

function describeConflict(name, { cell, rowNumber }) {
  const price = cell.priceCents === null ? 'no price' : formatCents(cell.priceCents);
  return `${name} ${cell.size} already has ${price} in row ${rowNumber}, which was kept.`;
}

/**
 * Turns entries into cells that form valid tables. The first of two conflicting entries is kept
 * and the other is reported; an equal repeat, such as left and right fender, is not a conflict.
 */
export function mergeSheetEntries(entries) {
  const bracketsByPanel = {};
  const cells = [];
  const warningsByKey = new Map();

  for (const entry of entries) {
    const { rowNumber, columnIndex } = entry;
    const cell = { ...entry.cell, ...clampBracket(entry.cell) };
    const name = `${PANEL_GROUP_LABELS[cell.panel]} ${formatBracket(cell)}`;
    const addWarning = (text) => {
      const key = `${rowNumber}:${text}`;
      if (!warningsByKey.has(key))
        warningsByKey.set(key, createWarning(rowNumber, columnIndex, text));
    };

    const panelBrackets = (bracketsByPanel[cell.panel] ??= []);
    let bracket = panelBrackets.find(({ min, max }) => min === cell.min && max === cell.max);
    if (!bracket) {
      const problem = findBracketProblem(cell, panelBrackets);
      if (problem) {
        addWarning(`${name} ${problem}. It was skipped.`);
        continue;
      }
      bracket = { min: cell.min, max: cell.max, rowNumber, entriesBySize: {} };
      panelBrackets.push(bracket);
    }

    const earlierEntry = bracket.entriesBySize[cell.size];
    if (!earlierEntry) {
      bracket.entriesBySize[cell.size] = entry;
      cells.push(cell);
    } else if (earlierEntry.cell.priceCents !== cell.priceCents) {
      addWarning(describeConflict(name, earlierEntry));
    }
  }
  return { cells, warnings: [...warningsByKey.values()] };
}
