import { formatPhoneNumber } from '../../text/formatPhoneNumber.js';
import { joinParts, labelValue } from '../../text/textParts.js';
import { html } from '../html.js';
import { countTextLines, LINE_HEIGHT_PX, PAGE_WIDTH_PX } from '../pageMetrics.js';
import { renderMultilineText } from './multilineText.js';

/**
 * The top of a document: the letterhead, then a column for each party.
 *
 * @typedef {object} Intro
 * @property {object} business The business fields of the settings record, and `logoDataUri`.
 * @property {string} title
 * @property {{label: string, value: string}[]} facts Number, date and the like.
 * @property {{heading: string, name: string, lines: (string | null)[]}[]} parties One to three.
 */

// These mirror .letterhead and .parties in partStyles.js.
const BUSINESS_WIDTH_PX = 370;
const FACT_WIDTH_PX = 140;
const PARTY_WIDTH_PX = 220;
const LOGO_HEIGHT_PX = 72;
const TITLE_HEIGHT_PX = 30;
const BUSINESS_NAME_FONT_SIZE_PX = 20;
const PARTY_NAME_FONT_SIZE_PX = 14;
const SPACING_HEIGHT_PX = 43;

function formatBusinessDetails({ address, phone, email, registrationNumber }) {
  return joinParts(
    [
      address,
      joinParts([formatPhoneNumber(phone), email]),
      labelValue('Registration', registrationNumber),
    ],
    '\n',
  );
}

function renderFact({ label, value }) {
  return html`<div class="pair">
    <dt class="muted">${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

function renderParty({ heading, name, lines }) {
  return html`<section>
    <h2>${heading}</h2>
    <p class="party-name">${name}</p>
    <p>${renderMultilineText(joinParts(lines, '\n'))}</p>
  </section>`;
}

/** @param {Intro} intro */
export function renderIntro({ business, title, facts, parties }) {
  return html`<div class="letterhead">
      ${business.logoDataUri && html`<img class="logo" src="${business.logoDataUri}" alt="" />`}
      <div class="business">
        <p class="business-name">${business.businessName}</p>
        <p class="muted">${renderMultilineText(formatBusinessDetails(business))}</p>
      </div>
      <div class="identity">
        <h1>${title}</h1>
        <dl>${facts.map(renderFact)}</dl>
      </div>
    </div>
    <div class="parties">${parties.map(renderParty)}</div>`;
}

function countPartyLines({ name, lines }, widthPx) {
  const nameLineCount = countTextLines(name, widthPx, PARTY_NAME_FONT_SIZE_PX);
  return 1 + nameLineCount + countTextLines(joinParts(lines, '\n'), widthPx);
}

/** Predicts the printed height of `renderIntro(intro)`, for `renderPagedTable`. */
export function measureIntroHeightPx({ business, facts, parties }) {
  const businessHeightPx =
    countTextLines(business.businessName, BUSINESS_WIDTH_PX, BUSINESS_NAME_FONT_SIZE_PX) *
      TITLE_HEIGHT_PX +
    countTextLines(formatBusinessDetails(business), BUSINESS_WIDTH_PX) * LINE_HEIGHT_PX;
  const factLineCount = countTextLines(facts.map(({ value }) => value).join('\n'), FACT_WIDTH_PX);
  const identityHeightPx = TITLE_HEIGHT_PX + factLineCount * LINE_HEIGHT_PX;
  const partyWidthPx = parties.length === 1 ? PAGE_WIDTH_PX : PARTY_WIDTH_PX;
  const partyLineCounts = parties.map((party) => countPartyLines(party, partyWidthPx));
  const partiesHeightPx = Math.max(0, ...partyLineCounts) * LINE_HEIGHT_PX;
  return (
    Math.max(LOGO_HEIGHT_PX, businessHeightPx, identityHeightPx) +
    partiesHeightPx +
    SPACING_HEIGHT_PX
  );
}
