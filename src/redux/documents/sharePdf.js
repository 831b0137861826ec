import { Mutex } from 'async-mutex';

// The native converter holds one web view, and rejects or overwrites a second conversion.
const conversionMutex = new Mutex();

function getFileName(name) {
  return `${name.replace(/[^A-Za-z0-9]+/g, '-').replace(/^-|-$/g, '')}.pdf`;
}

/** Prints the complete HTML document `html` and opens the share sheet. `name` names the file. */
export function sharePdf({ html, name }) {
  return async (dispatch, getState, { pdf, share }) => {
    const fileName = getFileName(name);
    const file = await conversionMutex.runExclusive(() => pdf.createFile({ html, fileName }));
    await share.shareFile(file);
  };
}
