const CHARACTERS_BY_ENTITY = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'" };

/** Returns the text of a page that `html` rendered, with each tag replaced by a space. */
export function getHtmlText(markup) {
  return String(markup)
    .replace(/<head>.*<\/head>/s, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/&(amp|lt|gt|quot|#39);/g, (entity, name) => CHARACTERS_BY_ENTITY[name])
    .replace(/\s+/g, ' ');
}
