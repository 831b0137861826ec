import { extractText, getDocumentProxy } from 'unpdf';

/** Returns the text of a PDF's `pages`, and all of it as `text`, with whitespace collapsed. */
export async function readPdf(bytes) {
  const document = await getDocumentProxy(new Uint8Array(bytes));
  const { text: pageTexts } = await extractText(document);
  const pages = pageTexts.map((pageText) => pageText.replace(/\s+/g, ' '));
  return { pages, text: pages.join(' ') };
}
