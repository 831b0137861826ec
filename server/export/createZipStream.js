import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import yazl from 'yazl';

async function writeFiles(zipFile, files, signal) {
  for await (const { name, chunks, compress = true } of files) {
    const contents = Readable.from(chunks, { objectMode: false, signal });
    zipFile.addReadStream(contents, name, { compress });
    await finished(contents);
  }
  zipFile.end();
}

/**
 * Streams a ZIP archive of `files`, an async iterable of `{name, chunks, compress?}`. Files are
 * read only as fast as the archive is consumed, and reading stops when the stream is destroyed.
 */
export function createZipStream(files) {
  const zipFile = new yazl.ZipFile();
  const { outputStream } = zipFile;
  const abortController = new AbortController();
  const destroyStream = (error) => outputStream.destroy(error);

  outputStream.on('close', () => abortController.abort());
  zipFile.on('error', destroyStream);
  writeFiles(zipFile, files, abortController.signal).catch(destroyStream);
  return outputStream;
}
