/**
 * The styles of the document parts, at their printed size. The host page sets `--ink`, `--muted`,
 * `--accent`, `--rule` and `--alert`. No part needs a background, since iOS before 16.4 prints none.
 */
export const PART_STYLES = `
h1, h2, h3, th, strong { font-weight: 600; }
h2, thead th { color: var(--muted); font-size: 0.9em; }
h2 { margin-bottom: 2px; }
.muted { color: var(--muted); }
.alert { color: var(--alert); font-weight: 600; }
.amount { font-variant-numeric: tabular-nums; text-align: right; white-space: nowrap; }
.pair { display: flex; justify-content: space-between; align-items: baseline; gap: 12px; }
.new-page { clear: both; break-before: page; }
.block { clear: both; break-inside: avoid; padding-top: 14px; }

.letterhead { display: flex; gap: 14px; padding-bottom: 12px; border-bottom: 3px solid var(--ink); }
.logo { max-width: 130px; max-height: 72px; object-fit: contain; align-self: flex-start; }
.business { flex: 1; min-width: 0; }
.business-name { font-size: 20px; line-height: 26px; font-weight: 600; }
.identity { width: 190px; flex: none; }
.identity h1 { color: var(--accent); font-size: 24px; line-height: 26px; margin-bottom: 4px; }
.identity dd { font-weight: 600; text-align: right; }
.identity dt { flex: none; }
.parties { display: flex; gap: 20px; padding: 12px 0 14px; }
.parties section { flex: 1; min-width: 0; }
.parties section:first-child { flex: 0 0 220px; }
.parties section:only-child { flex: 1; }
.party-name { font-size: 1.15em; font-weight: 600; }
.notice { margin-bottom: 12px; padding: 7px 10px; border: 1px solid; border-radius: 6px; }

.overview { float: left; width: 220px; margin-right: 20px; }
.diagram { display: block; width: 220px; height: 302px; }
.legend { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 10px; margin-top: 4px;
  list-style: none; color: var(--muted); font-size: 0.9em; }
.legend svg { width: 1em; height: 1em; vertical-align: -0.15em; }
.claim { margin-top: 12px; padding: 8px 10px; border: 1px solid var(--rule); border-radius: 6px; }
.claim .pair { padding: 1px 0; }

.table-page { display: flow-root; }
table { width: 100%; border-collapse: collapse; }
caption { padding-bottom: 6px; font-weight: 600; text-align: left; }
tr { break-inside: avoid; border-bottom: 1px solid var(--rule); }
thead tr { border-bottom-color: var(--ink); }
th, td { padding: 4px 0 4px 12px; text-align: left; vertical-align: top; }
th:first-child, td:first-child { padding-left: 0; }
thead th { white-space: nowrap; }
:where(.compact) td { padding-top: 1px; padding-bottom: 1px; }
.panel-name { width: 104px; }
.changed .difference { color: var(--accent); font-weight: 600; }
.unchanged { color: var(--muted); }

.totals { width: 260px; margin-left: auto; padding-top: 6px; break-inside: avoid; }
.totals .pair { padding: 2px 0; }
.totals .grand { font-size: 1.15em; font-weight: 600; }
.totals .grand dd { font-size: 1.6em; line-height: 1.25; }

.approvals { display: flex; flex-wrap: wrap; align-items: flex-end; gap: 8px 20px; }
.approval { flex: 0 1 350px; }
.signature { display: block; width: 240px; height: 52px; margin-bottom: 3px;
  border-bottom: 1px solid var(--ink); }
.signature-lines { display: flex; gap: 20px; margin-top: 30px; color: var(--muted); }
.signature-lines p { flex: 0 1 140px; border-top: 1px solid var(--ink); }
.signature-lines p:first-child { flex-basis: 320px; }
.terms p { color: var(--muted); font-size: 0.85em; line-height: 1.3; }

.photos h2 { color: var(--ink); font-size: 1.25em; padding-bottom: 8px;
  border-bottom: 1px solid var(--ink); }
.photo-grid { display: flex; flex-wrap: wrap; gap: 12px 16px; padding-top: 10px; }
.photo-grid figure { width: calc(50% - 8px); }
.photo-grid img { display: block; width: 100%; height: 256px; object-fit: contain;
  border: 1px solid var(--rule); border-radius: 4px; }
.photo-grid figcaption { padding-top: 4px; font-weight: 600; }
`;
