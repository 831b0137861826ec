import { sumField } from '../money/sumField.js';

export function sumLineCents(lines) {
  return sumField(lines, 'cents');
}

export function createPanelLine(panelKey, keySuffix, label, cents) {
  return { key: `${panelKey}:${keySuffix}`, panelKey, label, cents };
}

export function createVehicleLine(key, label, cents) {
  return { key, panelKey: null, label, cents };
}
