import {
  canApproveByLink,
  canDeclineByLink,
  findDecline,
} from '@dentwright/domain/approvals/customerLinks.js';
import {
  describeApprover,
  describeAuthorization,
} from '@dentwright/domain/approvals/describeApproval.js';
import { getBusinessDate } from '@dentwright/domain/dates/businessDate.js';
import { formatDate, formatTimestamp } from '@dentwright/domain/dates/formatDate.js';
import {
  getDocumentName,
  listDocumentPhotos,
  renderEstimateBody,
} from '@dentwright/domain/documents/estimate/estimateDocument.js';
import { html } from '@dentwright/domain/documents/html.js';
import { renderPhotoSection } from '@dentwright/domain/documents/parts/photoPages.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { getTotalWithTaxCents } from '@dentwright/domain/pricing/totalWithTax.js';
import { renderField } from '../pages/renderField.js';
import { CUSTOMER_PAGE_STYLES } from './customerPageStyles.js';

function renderNotice(title, message, role = 'status') {
  return html`<div class="card outcome" role="${role}">
    <p><strong>${title}</strong></p>
    <p>${message}</p>
  </div>`;
}

function renderOutcome({ estimate, version, settings, link, formState }) {
  if (formState.isOutdated) {
    const message = 'Your answer was not recorded. Please read the new version, then answer again.';
    return renderNotice('This estimate has changed', message, 'alert');
  }
  const describeAnswer = (answer, time) =>
    `By ${describeApprover(answer)} on ${formatTimestamp(time, settings.timeZone)}.`;

  const approval = version.approvals.at(-1);
  if (approval) return renderNotice('Approved', describeAnswer(approval, approval.approvedAt));
  const decline = findDecline(estimate, version);
  if (decline) return renderNotice('Declined', describeAnswer(decline, decline.occurredAt));
  if (!canApproveByLink(estimate, version, link.party)) return null;
  return renderNotice(
    `${formatCents(getTotalWithTaxCents(version.priced))} awaits your approval`,
    html`Read it below, then <a href="#answer">give your answer</a>.`,
  );
}

function renderDecisionForm({ estimate, version, versionHash, settings, link, url, formState }) {
  if (!canApproveByLink(estimate, version, link.party)) return null;
  const amountCents = getTotalWithTaxCents(version.priced);
  const nameField = renderField({
    name: 'approverName',
    label: 'Your name',
    autocomplete: 'name',
    value: formState.approverName,
    error: formState.nameError,
  });
  const declineButton = html`<button class="button secondary" name="decision" value="decline">
    Decline
  </button>`;

  // A disabled first button stops the return key in the name field from approving.
  return html`<form id="answer" class="card decision" method="post" action="${url}">
    <button disabled hidden></button>
    <h2>Your answer</h2>
    <input type="hidden" name="versionHash" value="${versionHash}" />
    ${nameField}
    <p>${describeAuthorization({ businessName: settings.businessName, amountCents })}</p>
    <button class="button" name="decision" value="approve">
      Approve ${formatCents(amountCents)}
    </button>
    ${canDeclineByLink(estimate, version) && declineButton}
  </form>`;
}

function renderPhotos({ estimate, version, url }) {
  const photos = listDocumentPhotos(estimate, version)
    .filter((photo) => photo.uploadState === 'uploaded')
    .map(({ id, caption }) => {
      const href = `${url}/photos/${id}`;
      return { href, src: `${href}?size=thumbnail`, caption };
    });
  if (photos.length === 0) return null;
  return html`<div class="card document">${renderPhotoSection(photos, 'Photos')}</div>`;
}

/** @param {object} view The result of `loadLinkedEstimate`, with `link`, `url` and `formState`. */
export function renderCustomerPage(view) {
  const { version, settings, link } = view;
  const expiryDate = formatDate(getBusinessDate(link.expiresAt.getTime(), settings.timeZone));
  return {
    title: `${getDocumentName(version)} from ${settings.businessName}`,
    styles: CUSTOMER_PAGE_STYLES,
    wide: true,
    isForMembers: false,
    content: html`${renderOutcome(view)}
      <div class="card document">${renderEstimateBody({ version, settings, isPaged: false })}</div>
      ${renderDecisionForm(view)} ${renderPhotos(view)}
      <p class="muted">This link works until ${expiryDate}.</p>`,
  };
}

export function renderUnavailablePage(title) {
  return {
    title,
    isForMembers: false,
    content: html`<h1>${title}</h1>
      <p>Ask the repair shop that sent it for a new one.</p>`,
  };
}
