import { Mutex } from 'async-mutex';
import { generatePDF } from 'react-native-html-to-pdf';
import { prepareSharePath, replaceFile } from './fileSystem.js';

// In points. iOS takes its margins from `padding`, and Android from the document's `@page` rule.
const LETTER_PAGE = { width: 612, height: 792, padding: 36 };

// The native converter is a singleton that cannot run two conversions at once.
const converterMutex = new Mutex();

export const pdf = {
  createFile: ({ html, fileName }) =>
    converterMutex.runExclusive(async () => {
      const { filePath } = await generatePDF({
        html,
        ...LETTER_PAGE,
        bgColor: '#FFFFFF',
        shouldPrintBackgrounds: true,
      });
      // Android appends random digits to a `fileName` option, so the file is renamed instead.
      const path = await prepareSharePath(fileName);
      await replaceFile(filePath, path);
      return { path, mimeType: 'application/pdf' };
    }),
};
