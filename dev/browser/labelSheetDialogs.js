function labelDialog(element) {
  if (!element.matches('[role="dialog"]:not([aria-label])')) return;
  element.ariaLabel = element.querySelector('[role="heading"]')?.textContent;
}

/**
 * A phone's modal has no name, and a screen reader starts at its title. A browser's dialog needs a
 * name, and react-native-actions-sheet passes no label on to its Modal.
 */
export function labelSheetDialogs() {
  const observer = new MutationObserver((mutations) => {
    for (const { target } of mutations) labelDialog(target);
  });
  observer.observe(document.body, { subtree: true, attributeFilter: ['role'] });
}
