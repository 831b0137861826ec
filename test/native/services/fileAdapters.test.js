import '../support/mockDeviceLibraries.js';
import { generatePDF } from 'react-native-html-to-pdf';
import NativeShare from 'react-native-share';
import sharp from 'sharp';
import { files } from '../../../src/services/native/files.js';
import { pdf } from '../../../src/services/native/pdf.js';
import { share } from '../../../src/services/native/share.js';
import {
  createMarkedImage,
  createTestJpeg,
  findMarkedQuadrant,
} from '../../support/photoImages.js';
import { buffersByPath, downloadFile } from '../support/memoryFileSystem.js';

const PATH = 'photos/first.jpg';

beforeEach(() => buffersByPath.clear());

describe('files.importImage', () => {
  async function importImage(image) {
    buffersByPath.set('/caches/picked photo', image);
    await files.importImage({
      sourceUri: 'file:///caches/picked%20photo',
      path: PATH,
      maxEdgePixels: 40,
      quality: 0.8,
    });
    return buffersByPath.get(`/documents/${PATH}`);
  }

  test.each([1, 2, 3, 4, 5, 6, 7, 8])('turns EXIF orientation %i upright', async (orientation) => {
    const image = await createMarkedImage().withMetadata({ orientation }).jpeg().toBuffer();
    const expectedImage = await sharp(image, { autoOrient: true })
      .resize(40, 40, { fit: 'inside' })
      .toBuffer();
    const importedImage = await importImage(image);
    expect(await findMarkedQuadrant(importedImage)).toBe(await findMarkedQuadrant(expectedImage));
    expect((await sharp(importedImage).metadata()).width).toBe(
      (await sharp(expectedImage).metadata()).width,
    );
  });

  test('leaves no temporary file', async () => {
    await importImage(await createTestJpeg());
    expect([...buffersByPath.keys()]).toEqual([`/documents/${PATH}`]);
  });
});

describe('files.download', () => {
  function startDownload(settleDownload) {
    downloadFile.mockImplementation(({ toFile, resumable }) => {
      buffersByPath.set(toFile, Buffer.from('bytes'));
      return { promise: settleDownload({ resumable }) };
    });
    return files.download({
      path: PATH,
      request: { url: 'https://api.dentwright.test/photos/1', headers: {} },
    });
  }

  test('rejects when iOS offers to resume instead of settling', async () => {
    await expect(
      startDownload(({ resumable }) => new Promise(() => resumable())),
    ).rejects.toMatchObject({ kind: 'network' });
  });

  test('keeps nothing of an interrupted download', async () => {
    await expect(startDownload(() => Promise.reject(new Error('Timed out')))).rejects.toMatchObject(
      {
        kind: 'network',
      },
    );
    expect(buffersByPath.size).toBe(0);
  });
});

describe('sharing a PDF', () => {
  const fileName = 'Estimate B-1001 A/B Motors.pdf';

  beforeEach(() => {
    generatePDF.mockImplementation(async ({ html }) => {
      buffersByPath.set('/temporary/PDF_1.pdf', Buffer.from(html));
      return { filePath: '/temporary/PDF_1.pdf' };
    });
  });

  test('hands over a file in the cache directory under its own name', async () => {
    await share.shareFile(await pdf.createFile({ html: 'first', fileName }));
    expect(NativeShare.open).toHaveBeenCalledWith({
      url: 'file:///caches/shared/Estimate%20B-1001%20A-B%20Motors.pdf',
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  test('converts two documents one after the other', async () => {
    const createdFiles = await Promise.all(
      ['one', 'two'].map((html) => pdf.createFile({ html, fileName: `${html}.pdf` })),
    );

    expect(createdFiles.map(({ path }) => buffersByPath.get(path).toString())).toEqual([
      'one',
      'two',
    ]);
  });

  test('replaces an earlier file of the same name', async () => {
    await pdf.createFile({ html: 'first', fileName });
    const { path } = await pdf.createFile({ html: 'second', fileName });
    expect(buffersByPath.get(path).toString()).toBe('second');
  });
});

test('removeSharedFiles deletes shared PDFs and exports, and no photo', async () => {
  buffersByPath.set(`/documents/${PATH}`, Buffer.from('photo'));
  buffersByPath.set('/caches/PDF_1.pdf', Buffer.from('%PDF'));
  generatePDF.mockResolvedValue({ filePath: '/caches/PDF_1.pdf' });
  await share.shareFile(await pdf.createFile({ html: '', fileName: 'Estimate.pdf' }));
  await share.shareTextFile({ text: 'Hood', fileName: 'Invoices.csv', mimeType: 'text/csv' });

  await share.removeSharedFiles();

  expect([...buffersByPath.keys()]).toEqual([`/documents/${PATH}`]);
});
