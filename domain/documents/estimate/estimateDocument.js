import { listChangedPanelKeys } from '../../approvals/comparePrices.js';
import { getVersionTerms } from '../../approvals/estimateVersion.js';
import { formatVehicle } from '../../estimates/formatVehicle.js';
import { listPhotos } from '../../photos/listPhotos.js';
import { getTotalWithTaxCents } from '../../pricing/totalWithTax.js';
import { html } from '../html.js';
import { countTextLines, LINE_HEIGHT_PX } from '../pageMetrics.js';
import { renderClaimFigures } from '../parts/claimFigures.js';
import { measureIntroHeightPx, renderIntro } from '../parts/intro.js';
import { renderPagedTable, renderTable } from '../parts/pagedTable.js';
import { renderPhotoPages } from '../parts/photoPages.js';
import { renderTerms } from '../parts/terms.js';
import { measureTotalsHeightPx, renderTotals } from '../parts/totals.js';
import { renderDocument } from '../renderDocument.js';
import { renderApprovals, renderSignatureLines } from './approvalSection.js';
import { renderDiagramFigure } from './diagramFigure.js';
import { buildEstimateIntro } from './estimateIntro.js';
import { buildLineTable } from './lineTable.js';
import { buildTotals, describeUnpricedPanels } from './priceBreakdown.js';
import { buildSupplementTable, buildSupplementTotals } from './supplementTable.js';

const NOTICE_WIDTH_PX = 690;
const NOTICE_SPACING_PX = 28;

/** Returns "Estimate B-1042" or "Estimate B-1042 Supplement 1". */
export function getDocumentName({ inputs, baseline, supplementNumber }) {
  return `Estimate ${inputs.number}${baseline ? ` Supplement ${supplementNumber}` : ''}`;
}

/** Lists all photos for an estimate, and those of the changed panels for a supplement. */
export function listDocumentPhotos(estimate, { baseline, priced }) {
  const photos = listPhotos(estimate);
  if (!baseline) return photos;
  const changedPanelKeys = listChangedPanelKeys(baseline.priced, priced);
  return photos.filter((photo) => changedPanelKeys.includes(photo.panelKey));
}

function buildIncompleteNotice({ inputs, priced }) {
  if (priced.unpricedCount === 0) return { markup: null, heightPx: 0 };
  const unpricedPanels = describeUnpricedPanels(priced, inputs.bodyStyle);
  const text = `This estimate is incomplete. ${unpricedPanels}, so the total will change.`;
  return {
    markup: html`<p class="notice alert">${text}</p>`,
    heightPx: countTextLines(text, NOTICE_WIDTH_PX) * LINE_HEIGHT_PX + NOTICE_SPACING_PX,
  };
}

/**
 * Renders what the PDF and the customer link's page have in common.
 *
 * @param {object} parameters.version An `EstimateVersion`.
 * @param {boolean} parameters.isPaged Splits the lines into printed pages.
 */
export function renderEstimateBody({ version, settings, isPaged }) {
  const intro = buildEstimateIntro(version, settings);
  const notice = buildIncompleteNotice(version);
  const table = version.baseline ? buildSupplementTable(version) : buildLineTable(version);
  const totals = version.baseline ? buildSupplementTotals(version) : buildTotals(version);
  const paging = {
    name: getDocumentName(version),
    offsetPx: measureIntroHeightPx(intro) + notice.heightPx,
    trailingHeightPx: measureTotalsHeightPx(totals),
  };
  return [
    renderIntro(intro),
    notice.markup,
    html`<div class="overview">
      ${renderDiagramFigure(version)}
      ${renderClaimFigures(version.inputs, getTotalWithTaxCents(version.priced))}
    </div>`,
    isPaged ? renderPagedTable({ ...table, ...paging }) : renderTable(table),
    renderTotals(totals),
    renderTerms(getVersionTerms(version, settings)),
    renderApprovals(version, settings),
  ];
}

/**
 * Returns the HTML of an estimate's or a supplement's PDF.
 *
 * @param {{src: string, caption: string}[]} [parameters.photos] Each `src` is a data URI.
 */
export function renderEstimateDocument({ version, settings, photos = [] }) {
  const name = getDocumentName(version);
  return renderDocument({
    title: name,
    body: [
      renderEstimateBody({ version, settings, isPaged: true }),
      renderSignatureLines(version, settings),
      renderPhotoPages(photos, `Photos · ${name} · ${formatVehicle(version.inputs)}`),
    ],
  });
}
