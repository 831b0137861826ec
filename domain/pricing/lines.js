/** Sums the priced lines; a line whose `cents` is null adds nothing. */
export function sumLineCents(lines) {
  return lines.reduce((sum, line) => sum + (line.cents ?? 0), 0);
}

export function createPanelLine(panelKey, keySuffix, label, cents) {
  return { key: `${panelKey}:${keySuffix}`, panelKey, label, cents };
}

export function createVehicleLine(key, label, cents) {
  return { key, panelKey: null, label, cents };
}
