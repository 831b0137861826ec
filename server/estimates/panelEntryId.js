export function formatPanelEntryId(estimateId, panelKey) {
  return `${estimateId}:${panelKey}`;
}

/** Returns `{estimateId, panelKey}`, which the caller must validate. */
export function parsePanelEntryId(panelEntryId) {
  const separatorIndex = panelEntryId.lastIndexOf(':');
  return {
    estimateId: panelEntryId.slice(0, separatorIndex),
    panelKey: panelEntryId.slice(separatorIndex + 1),
  };
}
