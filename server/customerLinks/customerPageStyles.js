import { PART_STYLES } from '@dentwright/domain/documents/parts/partStyles.js';

/** Fits the printed document's parts to a screen, in the colors of the public pages. */
export const CUSTOMER_PAGE_STYLES = `
:where(.document) :is(h1, h2, p, ul, li, dl, dd, figure) { margin: 0; padding: 0; }
${PART_STYLES}
main.page-column { padding: 0 12px; }
.document {
  --ink: var(--text); --accent: var(--action); --rule: var(--divider); --alert: var(--danger);
  display: flow-root; font-size: 1rem; line-height: 1.35; overflow-wrap: anywhere;
}
.business-name { font-size: 1.25rem; line-height: 1.3; }
.identity h1 { font-size: 1.5rem; line-height: 1.1; }
.pair { flex-wrap: wrap; row-gap: 0; }
.pair dt { flex: 1 1 5rem; }
.pair dd { margin-left: auto; }
.totals .grand dd { font-size: min(1.6em, 44px); }
.logo { border-radius: 0.25rem; background: #fff; }
.identity { width: 15rem; }
.overview { width: 16rem; }
.parties section:first-child { flex-basis: 16rem; }
.diagram { width: 100%; max-width: 19rem; height: auto; margin: 0 auto; padding: 0.5rem;
  border-radius: 0.625rem; background: #fff; }
.legend li { margin: 0; }
th, td { padding-top: 0.5rem; padding-bottom: 0.5rem; }
.panel-name { width: 8rem; }
.totals { width: min(100%, 20rem); }
.terms p { font-size: 0.9375em; }
.photo-grid img { height: auto; aspect-ratio: 4 / 3; object-fit: cover; }
.outcome { border: 2px solid var(--action); }
.outcome[role='alert'] { border-color: var(--danger); }
.outcome p { margin: 0; }
.outcome strong, .decision h2 { color: var(--text); font-size: 1.25rem; }
.decision h2 { margin-bottom: 0.5rem; }

@media screen and (max-width: 48rem) {
  .letterhead { flex-wrap: wrap; }
  .business { flex-basis: 19rem; }
  .identity, .totals { width: 100%; }
  .parties { display: block; }
  .parties section + section { margin-top: 0.75rem; }
  .overview { float: none; width: auto; margin: 0 0 0.75rem; }
  .lines tr { display: grid; grid-template-columns: 1fr auto; }
  .lines thead th:nth-child(2) { position: absolute; clip-path: inset(50%); }
  .lines .panel-name { width: auto; }
  .lines .repair { grid-area: 2 / 1 / 3 / 3; margin-top: -0.375rem; padding: 0 0 0.5rem; }
  .comparison tr { display: flex; flex-wrap: wrap; }
  .comparison tr > :first-child { flex-basis: 100%; padding-bottom: 0; }
  .comparison .amount { flex: 1 1 5rem; padding: 0 0 0.5rem; }
  .comparison thead .amount { white-space: normal; }
}
@media print { .decision { display: none; } }
`;
