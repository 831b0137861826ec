import { html } from '../html.js';
import { countTextLines } from '../pageMetrics.js';
import {
  formatLineAmount,
  formatPanelAmount,
  listPanelGroups,
  listVehicleLines,
  NOT_REPAIRABLE_LABEL,
} from './priceBreakdown.js';

const COLUMNS = [{ label: 'Panel' }, { label: 'Repair' }, { label: 'Amount', isAmount: true }];
const PANEL_LINE_WIDTH_PX = 230;
const VEHICLE_LINE_WIDTH_PX = 390;

const EMPTY_ROW = {
  markup: html`<tr>
    <td colspan="3" class="muted">No damage marked</td>
  </tr>`,
  lineCount: 1,
};

function renderPanelLine(line, showsAmount) {
  const tone = line.cents === null ? 'alert' : 'muted';
  return html`<p class="pair">
    <span>${line.label}</span>
    ${showsAmount && html`<span class="amount ${tone}">${formatLineAmount(line)}</span>`}
  </p>`;
}

function buildPanelRow(group) {
  const { label, lines, notRepairable, needsPrice } = group;
  const text = lines.map((line) => line.label).join('\n');
  return {
    markup: html`<tr>
      <th scope="row" class="panel-name">${label}</th>
      <td class="repair">
        ${lines.map((line) => renderPanelLine(line, lines.length > 1))}
        ${notRepairable && html`<p class="alert">${NOT_REPAIRABLE_LABEL}</p>`}
      </td>
      <td class="amount ${needsPrice && 'alert'}"><strong>${formatPanelAmount(group)}</strong></td>
    </tr>`,
    lineCount: countTextLines(text, PANEL_LINE_WIDTH_PX) + (notRepairable ? 1 : 0),
  };
}

function buildVehicleRow(line) {
  return {
    markup: html`<tr>
      <th scope="row" colspan="2">${line.label}</th>
      <td class="amount"><strong>${formatLineAmount(line)}</strong></td>
    </tr>`,
    lineCount: countTextLines(line.label, VEHICLE_LINE_WIDTH_PX),
  };
}

/** Returns the `columns` and `rows` of an estimate: a row for each panel, then the other lines. */
export function buildLineTable({ inputs, priced }) {
  const rows = [
    ...listPanelGroups(priced, inputs.bodyStyle).map(buildPanelRow),
    ...listVehicleLines(priced).map(buildVehicleRow),
  ];
  return { className: 'lines', columns: COLUMNS, rows: rows.length > 0 ? rows : [EMPTY_ROW] };
}
