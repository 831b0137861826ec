import { LIGHT_DIAGRAM_COLORS } from '@dentwright/domain/diagram/diagramColors.js';
import { getDrawing } from '@dentwright/domain/diagram/drawings.js';
import { BODY_STYLES, PANEL_KEYS, getPanelLabel } from '@dentwright/domain/panels/panels.js';

describe.each(BODY_STYLES)('%s', (bodyStyle) => {
  const drawing = getDrawing(bodyStyle);
  const shapes = drawing.groups.flatMap((group) => group.shapes);

  test('has a circle for every panel key', () => {
    expect(Object.keys(drawing.circles).sort()).toEqual([...PANEL_KEYS].sort());
  });

  test('has exactly the left panels left of the center line', () => {
    const leftOfCenterKeys = PANEL_KEYS.filter((key) => drawing.circles[key].x < drawing.width / 2);

    expect(leftOfCenterKeys).toEqual(
      PANEL_KEYS.filter((key) => getPanelLabel(key, bodyStyle).startsWith('Left')),
    );
  });

  test('uses only color roles that the palette defines', () => {
    const roles = new Set(shapes.flatMap((shape) => [shape.fill, shape.stroke]));

    expect(Object.keys(LIGHT_DIAGRAM_COLORS)).toEqual(expect.arrayContaining([...roles]));
  });

  test('has only path commands and finite numbers in its paths', () => {
    expect(shapes.filter((shape) => !/^M[MLCQAZ\d .-]+$/.test(shape.d))).toEqual([]);
  });
});
