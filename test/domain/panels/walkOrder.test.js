import { BODY_STYLES, listPanelKeys } from '@dentwright/domain/panels/panels.js';
import { getNextPanelKey } from '@dentwright/domain/panels/walkOrder.js';

test.each(BODY_STYLES)('the walk around a %s visits each of its panels once', (bodyStyle) => {
  const panelKeys = listPanelKeys(bodyStyle);
  const visitedKeys = ['roof'];

  while (visitedKeys.length < panelKeys.length) {
    visitedKeys.push(getNextPanelKey(visitedKeys.at(-1), panelKeys));
  }

  expect(visitedKeys.sort()).toEqual([...panelKeys].sort());
});
