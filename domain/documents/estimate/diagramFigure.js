import { LIGHT_DIAGRAM_COLORS } from '../../diagram/diagramColors.js';
import { getDrawing } from '../../diagram/drawings.js';
import { getDisplayedSeverity } from '../../panels/describePanel.js';
import { html } from '../html.js';
import { listPanelGroups, NEEDS_PRICE_LABEL, NOT_REPAIRABLE_LABEL } from './priceBreakdown.js';

const INK = '#101828';
const PAPER = '#FFFFFF';
const SEVERITY_COLORS = {
  none: { fill: '#D0D5DD', text: INK },
  light: { fill: '#147A45', text: PAPER },
  moderate: { fill: '#FFC533', text: INK },
  severe: { fill: '#C62828', text: PAPER },
  unpriced: { fill: PAPER, text: INK },
};
const SEVERITY_LABELS = { light: 'Light', moderate: 'Moderate', severe: 'Severe' };
const RI_LINE_KEY = /(^|:)ri(:|$)/;

/** A badge on the rim of a circle whose panel has `flag` set. */
const BADGES = [
  {
    flag: 'notRepairable',
    label: NOT_REPAIRABLE_LABEL,
    x: 17,
    path: 'M-3.8-3.8A5.4 5.4 0 1 0 3.8 3.8A5.4 5.4 0 1 0-3.8-3.8L3.8 3.8',
  },
  {
    flag: 'needsPrice',
    label: NEEDS_PRICE_LABEL,
    x: -17,
    path: 'M-3-3A3 3 0 1 1 1.4-.4Q0 .4 0 1.6M0 5.2V5.3',
  },
];

function renderShape({ d, fill, stroke, strokeWidth }) {
  return html`<path
    d="${d}"
    fill="${LIGHT_DIAGRAM_COLORS[fill]}"
    stroke="${LIGHT_DIAGRAM_COLORS[stroke]}"
    stroke-width="${strokeWidth ?? 0}"
  />`;
}

function renderBadge({ path }) {
  return html`<circle r="10" fill="${INK}" stroke="${PAPER}" stroke-width="1.5" />
    <path d="${path}" fill="none" stroke="${PAPER}" stroke-width="2" stroke-linecap="round" />`;
}

function getCircleText({ dentCount, lines }) {
  if (dentCount > 0) return dentCount;
  return lines.some((line) => RI_LINE_KEY.test(line.key)) ? 'R&I' : null;
}

function renderCircle(group, { x, y }) {
  const { fill, text } = SEVERITY_COLORS[getDisplayedSeverity(group)];
  const badges = BADGES.filter(({ flag }) => group[flag]).map(
    (badge) => html`<g transform="translate(${badge.x} -16)">${renderBadge(badge)}</g>`,
  );
  return html`<g transform="translate(${x} ${y})">
    <circle r="22" fill="${fill}" stroke="${INK}" stroke-width="1.5" />
    <text y="7" fill="${text}" font-size="20">${getCircleText(group)}</text>
    ${badges}
  </g>`;
}

function renderLegendItem(symbol, label) {
  return html`<li><svg viewBox="-11 -11 22 22" aria-hidden="true">${symbol}</svg> ${label}</li>`;
}

function renderLegend(groups) {
  const severities = Object.entries(SEVERITY_LABELS).map(([severity, label]) =>
    renderLegendItem(html`<circle r="10" fill="${SEVERITY_COLORS[severity].fill}" />`, label),
  );
  const badges = BADGES.filter(({ flag }) => groups.some((group) => group[flag])).map((badge) =>
    renderLegendItem(renderBadge(badge), badge.label),
  );
  return html`<ul class="legend">
    ${severities} ${badges}
    <li>Numbers are dent counts</li>
  </ul>`;
}

/** Draws the vehicle with a colored circle on each marked panel. */
export function renderDiagramFigure({ inputs, priced }) {
  const { width, height, groups, labels, circles } = getDrawing(inputs.bodyStyle);
  const panelGroups = listPanelGroups(priced, inputs.bodyStyle);
  const outline = groups.map(
    ({ transform, shapes }) => html`<g transform="${transform}">${shapes.map(renderShape)}</g>`,
  );
  const sideLabels = labels.map(({ text, x, y }) => html`<text x="${x}" y="${y}">${text}</text>`);
  return html`<figure>
    <svg
      class="diagram"
      viewBox="0 0 ${width} ${height}"
      role="img"
      aria-label="Vehicle diagram with the damaged panels marked"
      font-weight="600"
      text-anchor="middle"
      overflow="visible"
    >
      <g stroke-linejoin="round" stroke-linecap="round">${outline}</g>
      <g fill="${LIGHT_DIAGRAM_COLORS.label}" font-size="15">${sideLabels}</g>
      ${panelGroups.map((group) => renderCircle(group, circles[group.panelKey]))}
    </svg>
    <figcaption>${renderLegend(panelGroups)}</figcaption>
  </figure>`;
}
