function getFileName(name) {
  return `${name.replace(/[^A-Za-z0-9]+/g, '-').replace(/^-|-$/g, '')}.pdf`;
}

/** Prints the complete HTML document `html` and opens the share sheet. `name` names the file. */
export function sharePdf({ html, name }) {
  return async (dispatch, getState, { pdf, share }) => {
    await share.shareFile(await pdf.createFile({ html, fileName: getFileName(name) }));
  };
}
