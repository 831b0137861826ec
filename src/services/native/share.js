import { writeFile } from '@dr.pogodin/react-native-fs';
import NativeShare from 'react-native-share';
import { downloadToPath, prepareSharePath, removeShareDirectory, toFileUri } from './fileSystem.js';

async function openShareSheet(content) {
  await NativeShare.open({ ...content, failOnCancel: false });
}

const shareFile = ({ path, mimeType }) => openShareSheet({ url: toFileUri(path), type: mimeType });

export const share = {
  shareFile,

  async shareTextFile({ text, fileName, mimeType }) {
    const path = await prepareSharePath(fileName);
    await writeFile(path, text, 'utf8');
    await shareFile({ path, mimeType });
  },

  async shareDownload({ fileName, mimeType, request }) {
    const path = await prepareSharePath(fileName);
    await downloadToPath(path, request);
    await shareFile({ path, mimeType });
  },

  shareMessage: ({ message }) => openShareSheet({ message }),

  removeSharedFiles: removeShareDirectory,
};
