import { html, trustMarkup } from './html.js';
import { PART_STYLES } from './parts/partStyles.js';
import { PRINT_STYLES } from './printStyles.js';

/**
 * Returns a complete, self-contained HTML document for printing on US Letter, as a string. `styles`
 * is not escaped, so it must be a constant.
 */
export function renderDocument({ title, body, styles = '' }) {
  return String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="format-detection" content="telephone=no" />
          <title>${title}</title>
          ${trustMarkup(`<style>${PRINT_STYLES}${PART_STYLES}${styles}</style>`)}
        </head>
        <body>
          <main>${body}</main>
        </body>
      </html>`,
  );
}
