import { getPanelLabel, listVisiblePanelKeys } from '@dentwright/domain/panels/panels.js';

test.each([
  ['trunk', 'sedan', 'Deck lid'],
  ['trunk', 'suv', 'Liftgate'],
  ['trunk', 'pickup', 'Tailgate'],
  ['trunk', 'van', 'Rear doors'],
  ['l_quarter', 'pickup', 'Left bedside'],
  ['rr_door', 'van', 'Right sliding door'],
])('%s on a %s is labeled %s', (panelKey, bodyStyle, expected) => {
  expect(getPanelLabel(panelKey, bodyStyle)).toBe(expected);
});

test('a sedan shows no cab corner', () => {
  expect(listVisiblePanelKeys('sedan', [])).not.toContain('l_cab_corner');
});

test('a marked cab corner stays visible on a sedan', () => {
  expect(listVisiblePanelKeys('sedan', ['l_cab_corner'])).toContain('l_cab_corner');
});
