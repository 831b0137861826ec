import { BARLOW_WOFF2_BY_WEIGHT } from './fonts/barlow.js';
import { LINE_HEIGHT_PX, PAGE_WIDTH_PX } from './pageMetrics.js';

const FONT_FACES = Object.entries(BARLOW_WOFF2_BY_WEIGHT).map(
  ([weight, base64]) => `@font-face { font-family: Barlow; font-weight: ${weight};
  font-display: swap;
    src: url(data:font/woff2;base64,${base64}) format('woff2'); }`,
);

// Ligatures are off so that a search of the PDF finds words such as "Difference".
export const PRINT_STYLES = `
${FONT_FACES.join('\n')}
:root { --ink: #101828; --muted: #434f63; --accent: #1849d6; --rule: #d5dae3; --alert: #b42318; }
@page { size: Letter; margin: 0.5in;
  @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages);
    font: 10px Barlow, sans-serif; color: #434f63; } }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { color: var(--ink); font: 12px/${LINE_HEIGHT_PX}px Barlow, Helvetica, Arial, sans-serif;
  font-variant-ligatures: none; overflow-wrap: anywhere; }
/* WebKit scales a page to fit its content, so a fixed width gives it Chromium's page geometry. */
@media print { body { width: ${PAGE_WIDTH_PX}px; } }
`;
