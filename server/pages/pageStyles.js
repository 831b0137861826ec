export const PAGE_STYLES = `
:root {
  color-scheme: light dark;
  --ground: #f2f4f7; --card: #fff; --bar: #0e1b33; --on-bar: #fff; --text: #101828;
  --muted: #475467; --divider: #e4e7ec; --outline: #667085; --action: #1849d6;
  --on-action: #fff; --danger: #a11a10;
}
@media (prefers-color-scheme: dark) {
  :root {
    --ground: #0a101c; --card: #162033; --text: #f2f4f7; --muted: #b4bdcc; --divider: #2a364d;
    --outline: #8792a6; --action: #8fb0ff; --on-action: #0a101c; --danger: #ffa39b;
  }
}
* { box-sizing: border-box; }
body {
  margin: 0; background: var(--ground); color: var(--text); overflow-wrap: break-word;
  font: 1.0625rem/1.45 Barlow, system-ui, sans-serif;
}
h1 { margin: 0 0 0.5rem; font-size: 1.75rem; line-height: 1.2; }
h2 { margin: 0 0 0.5rem; font-size: 1.25rem; line-height: 1.25; font-weight: 600; }
p, ul { margin: 0 0 0.75rem; }
ul { padding-left: 1.25rem; }
li + li { margin-top: 0.375rem; }
strong { font-weight: 600; }
a { color: var(--action); }
:focus-visible { outline: 3px solid var(--action); outline-offset: 2px; }
.page-column { max-width: 36rem; margin: 0 auto; padding: 0 16px; }
.page-wide .page-column { max-width: 54rem; }
.page-bar { background: var(--bar); color: var(--on-bar); font-size: 1.375rem; font-weight: 700; }
.page-bar .page-column { display: flex; align-items: center; gap: 0.625rem; min-height: 3.75rem; }
main.page-column { padding-top: 1.5rem; }
.page-footer { display: flex; flex-wrap: wrap; column-gap: 1.5rem; padding-bottom: 1.5rem; }
.page-footer a { padding: 0.75rem 0; color: var(--muted); }
.card {
  margin: 1rem 0; padding: 16px; border: 1px solid var(--divider); border-radius: 0.875rem;
  background: var(--card);
}
.card > :last-child { margin-bottom: 0; }
.muted { color: var(--muted); }
.field { margin-bottom: 1rem; }
.field label { display: block; margin-bottom: 0.25rem; font-weight: 600; }
.field input {
  width: 100%; min-height: 3rem; padding: 0 0.75rem; border: 1px solid var(--outline);
  border-radius: 0.625rem; background: var(--card); color: inherit; font: inherit;
}
.field input[aria-invalid='true'] { border: 2px solid var(--danger); }
.field-error { margin: 0.25rem 0 0; color: var(--danger); font-weight: 600; }
.button {
  display: flex; align-items: center; justify-content: center; width: 100%; min-height: 3.25rem;
  padding: 0.5rem 1rem; border: 1px solid transparent; border-radius: 0.75rem; cursor: pointer;
  background: var(--action); color: var(--on-action); font: inherit; font-weight: 600;
  text-decoration: none;
}
.button + .button { margin-top: 0.75rem; }
.button:active { opacity: 0.8; }
.button.secondary { border-color: var(--action); background: var(--card); color: var(--action); }
.button.danger { background: var(--danger); }
@media print { .page-bar, .page-footer { display: none; } }
`;
