const ENTRY_MODE_BY_LIST_TYPE = { hailByPanel: 'hailCountWithSize', byInch: 'inch', flat: 'flat' };

/**
 * Returns how damage is entered on an estimate:
 * 'coin', 'hailCount', 'hailCountWithSize', 'inch' or 'flat'. `prices` may be missing.
 */
export function getEntryMode(workType, prices) {
  return ENTRY_MODE_BY_LIST_TYPE[prices?.listType] ?? (workType === 'hail' ? 'hailCount' : 'coin');
}

export function isHailEntryMode(entryMode) {
  return entryMode === 'hailCount' || entryMode === 'hailCountWithSize';
}
