import { downloadBlob } from './downloadBlob.js';

function saveAsDownload(blob, fileName) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

export const share = {
  async shareFile(file) {
    saveAsDownload(file, file.name);
  },

  async shareTextFile({ text, fileName, mimeType }) {
    saveAsDownload(new Blob([text], { type: mimeType }), fileName);
  },

  async shareDownload({ request, fileName }) {
    saveAsDownload(await downloadBlob(request), fileName);
  },

  async shareMessage({ message }) {
    saveAsDownload(new Blob([message], { type: 'text/plain' }), 'message.txt');
  },

  // A download leaves no copy with the page.
  async removeSharedFiles() {},
};
