import { listClaimFigures } from '../../claims/claim.js';
import { html } from '../html.js';
import { renderAmountRow } from './totals.js';

/** `amountCents` is the amount of the whole repair, tax included. */
export function renderClaimFigures(claim, amountCents) {
  return listClaimFigures(claim, amountCents).map(
    ({ heading, rows }) =>
      html`<section class="claim">
        <h2>${heading}</h2>
        <dl>${rows.map((row) => renderAmountRow(row))}</dl>
      </section>`,
  );
}
