import { PANEL_KEYS } from '../panels/panels.js';

function compareLine(approved, current) {
  const { key, panelKey, label } = current ?? approved;
  return {
    key,
    panelKey,
    label,
    approved,
    current,
    differenceCents: (current?.cents ?? 0) - (approved?.cents ?? 0),
    isChanged: approved?.cents !== current?.cents || approved?.label !== current?.label,
  };
}

function getPanelIndex({ panelKey }) {
  return panelKey ? PANEL_KEYS.indexOf(panelKey) : PANEL_KEYS.length;
}

/**
 * Pairs the lines of two `priceEstimate` results by key, in panel order. An added line has no
 * `approved`, and a removed one no `current`. The differences add up to the difference in total.
 */
export function compareLines(approvedPrice, currentPrice) {
  const approvedByKey = new Map(approvedPrice.lines.map((line) => [line.key, line]));
  const currentByKey = new Map(currentPrice.lines.map((line) => [line.key, line]));
  return [...new Set([...currentByKey.keys(), ...approvedByKey.keys()])]
    .map((key) => compareLine(approvedByKey.get(key), currentByKey.get(key)))
    .sort((first, second) => getPanelIndex(first) - getPanelIndex(second));
}

export function listChangedPanelKeys(approvedPrice, currentPrice) {
  const changedLines = compareLines(approvedPrice, currentPrice).filter((line) => line.isChanged);
  return PANEL_KEYS.filter((panelKey) => changedLines.some((line) => line.panelKey === panelKey));
}
