import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { promisify } from 'node:util';
import ZipStream from 'zip-stream';

async function writeFiles(archive, files, signal) {
  const addEntry = promisify(archive.entry.bind(archive));
  for await (const { name, chunks, compress = true } of files) {
    const contents = Readable.from(chunks, { objectMode: false, signal });
    await Promise.all([finished(contents), addEntry(contents, { name, store: !compress })]);
  }
  archive.finalize();
}

/**
 * Streams a ZIP archive of `files`, an async iterable of `{name, chunks, compress?}`. Files are
 * read only as fast as the archive is consumed, and reading stops when the stream is destroyed.
 */
export function createZipStream(files) {
  const archive = new ZipStream();
  const abortController = new AbortController();
  archive.on('close', () => abortController.abort());
  writeFiles(archive, files, abortController.signal).catch((error) => archive.destroy(error));
  return archive;
}
