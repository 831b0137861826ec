import { formatCentsCompact } from '@dentwright/domain/money/formatMoney.js';
import { SEVERITY_LABELS } from '@dentwright/domain/panels/describePanel.js';
import { LIGHT_MAX_CENTS, MODERATE_MAX_CENTS } from '@dentwright/domain/pricing/severity.js';

const LIGHT_MAX = formatCentsCompact(LIGHT_MAX_CENTS);
const MODERATE_MAX = formatCentsCompact(MODERATE_MAX_CENTS);

export const SEVERITY_LEGEND = [
  { severity: 'none', colorName: 'Grey', range: null },
  { severity: 'light', colorName: 'Green', range: `Up to ${LIGHT_MAX}` },
  { severity: 'moderate', colorName: 'Yellow', range: `Over ${LIGHT_MAX}, up to ${MODERATE_MAX}` },
  { severity: 'severe', colorName: 'Red', range: `Over ${MODERATE_MAX}, or not PDR-repairable` },
].map((entry) => ({
  ...entry,
  title: `${entry.colorName}: ${SEVERITY_LABELS[entry.severity].toLowerCase()}`,
}));
