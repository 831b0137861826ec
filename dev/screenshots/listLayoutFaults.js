import { sizes } from '../../src/components/theme/tokens.js';

/** Runs in the page, so it can use nothing from this module's scope. */
function inspectLayout(minTargetSize) {
  const layer = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const faults = new Set();

  for (const target of layer.querySelectorAll(
    'button, [role=button], [role=radio], [role=checkbox]',
  )) {
    const { offsetWidth, offsetHeight, ariaLabel, textContent } = target;
    if (target.checkVisibility() && Math.min(offsetWidth, offsetHeight) < minTargetSize) {
      faults.add(`target "${ariaLabel ?? textContent}" is ${offsetWidth}×${offsetHeight}`);
    }
  }

  function isClipped(rectangle, element) {
    if (!element) return rectangle.right > document.documentElement.clientWidth + 1;
    const { overflowX } = getComputedStyle(element);
    if (overflowX === 'auto') return false;
    const { left, right } = element.getBoundingClientRect();
    const isOutside = rectangle.left < left - 1 || rectangle.right > right + 1;
    return (overflowX !== 'visible' && isOutside) || isClipped(rectangle, element.parentElement);
  }

  const walker = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { currentNode: node } = walker;
    const isEllipsized = getComputedStyle(node.parentElement).textOverflow === 'ellipsis';
    // Amounts, and words short enough that a layout has to make room for them.
    for (const { 0: word, index } of node.data.matchAll(/\$[\d,.]*\d|(?<!\S)[a-z]{2,12}(?!\S)/gi)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const rectangles = [...range.getClientRects()];
      if (rectangles.length === 0 || (isEllipsized && !word.startsWith('$'))) continue;
      if (rectangles.at(-1).top > rectangles[0].top) faults.add(`"${word}" is split across lines`);
      else if (isClipped(rectangles[0], node.parentElement)) faults.add(`"${word}" is clipped`);
    }
  }
  return [...faults];
}

/** Describes small touch targets, and split or clipped text, on the topmost screen or modal. */
export function listLayoutFaults(page) {
  return page.evaluate(inspectLayout, sizes.touchTarget);
}
