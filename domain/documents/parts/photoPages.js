import { html } from '../html.js';

const PHOTOS_PER_PAGE = 6;

function renderPhoto({ src, href, caption }) {
  const image = html`<img src="${src}" alt="Photo: ${caption}" />`;
  return html`<figure>
    ${href ? html`<a href="${href}">${image}</a>` : image}
    <figcaption>${caption}</figcaption>
  </figure>`;
}

/** @param {{src: string, caption: string, href?: string}[]} photos */
export function renderPhotoSection(photos, heading) {
  if (photos.length === 0) return null;
  return html`<section class="photos new-page">
    <h2>${heading}</h2>
    <div class="photo-grid">${photos.map(renderPhoto)}</div>
  </section>`;
}

export function renderPhotoPages(photos, heading) {
  const pageCount = Math.ceil(photos.length / PHOTOS_PER_PAGE);
  return Array.from({ length: pageCount }, (_, pageIndex) => {
    const startIndex = pageIndex * PHOTOS_PER_PAGE;
    return renderPhotoSection(photos.slice(startIndex, startIndex + PHOTOS_PER_PAGE), heading);
  });
}
