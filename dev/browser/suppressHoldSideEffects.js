const findEnclosingModal = (element) => element?.closest('[aria-modal]') ?? null;

/**
 * Browsers follow a long touch with a context menu or a click, and the click would close the sheet
 * that the hold has just opened. Phones do neither.
 */
export function suppressHoldSideEffects() {
  document.addEventListener(
    'touchend',
    (event) => {
      if (!document.querySelector('[aria-modal]')) return;
      const [{ clientX, clientY }] = event.changedTouches;
      const modalUnderFinger = findEnclosingModal(document.elementFromPoint(clientX, clientY));
      if (event.cancelable && modalUnderFinger !== findEnclosingModal(event.target)) {
        event.preventDefault();
      }
    },
    { capture: true, passive: false },
  );
  document.addEventListener('contextmenu', (event) => {
    if (event.pointerType === 'touch') event.preventDefault();
  });
}
