import { PDF_PRINTER_PATH } from '../paths.js';

export const pdf = {
  async createFile({ html, fileName }) {
    const response = await fetch(PDF_PRINTER_PATH, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ html }),
    });
    if (!response.ok) throw new Error(`The PDF printer responded with status ${response.status}`);
    return new File([await response.blob()], fileName, { type: 'application/pdf' });
  },
};
