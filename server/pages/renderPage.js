import { LOGO_SVG } from '@dentwright/domain/brand/logoSvg.js';
import { html, trustMarkup } from '@dentwright/domain/documents/html.js';
import { PAGE_STYLES } from './pageStyles.js';

export const FONT_FILES_BY_WEIGHT = {
  400: 'Barlow-Regular.ttf',
  600: 'Barlow-SemiBold.ttf',
  700: 'Barlow-Bold.ttf',
};

const LOGO_DATA_URI = `data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}`;

function renderFontFaces(publicUrl) {
  return Object.entries(FONT_FILES_BY_WEIGHT)
    .map(
      ([weight, fileName]) => `@font-face {
        font-family: Barlow; font-weight: ${weight}; font-display: swap;
        src: url("${publicUrl}/fonts/${fileName}");
      }`,
    )
    .join('');
}

/**
 * Returns a complete public page. `content` is an `html` result that includes the page's `h1`.
 * `styles` is additional CSS, which is not escaped.
 */
export function renderPage({
  publicUrl,
  title,
  content,
  styles = '',
  wide = false,
  isForMembers = true,
}) {
  return String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${title} · Dentwright</title>
          <link rel="icon" href="${LOGO_DATA_URI}" />
          ${trustMarkup(`<style>${renderFontFaces(publicUrl)}${PAGE_STYLES}${styles}</style>`)}
        </head>
        <body class="${wide && 'page-wide'}">
          <header class="page-bar">
            <div class="page-column">
              <img src="${LOGO_DATA_URI}" alt="" width="34" height="34" />Dentwright
            </div>
          </header>
          <main class="page-column">${content}</main>
          <footer class="page-column page-footer">
            <a href="${publicUrl}/privacy">Privacy</a>
            ${isForMembers && html`<a href="${publicUrl}/delete-account">Delete your account</a>`}
          </footer>
        </body>
      </html>`,
  );
}
