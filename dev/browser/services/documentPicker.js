import { chooseFiles } from './chooseFiles.js';

export const documentPicker = {
  async pickSpreadsheet() {
    const [file] = await chooseFiles({ accept: '.csv,.xlsx' });
    return file ? { name: file.name, sizeBytes: file.size, part: file } : null;
  },
};
