const COUNT_FORMAT = new Intl.NumberFormat('en-US');

/** Returns `count` with its noun, such as "1 dent" or "1,200 dents". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${COUNT_FORMAT.format(count)} ${count === 1 ? singular : plural}`;
}
