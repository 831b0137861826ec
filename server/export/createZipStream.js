import { Readable } from 'node:stream';
import ZipStream from 'zip-stream';

function writeFile(archive, { name, chunks, compress = true }, signal) {
  // ZipStream calls back neither when the source fails nor when the archive is destroyed.
  return new Promise((resolve, reject) => {
    const contents = Readable.from(chunks, { objectMode: false, signal });
    contents.on('error', reject);
    signal.onabort = () => reject(signal.reason);
    archive.entry(contents, { name, store: !compress }, (error) =>
      error ? reject(error) : resolve(),
    );
  });
}

async function writeFiles(archive, files, signal) {
  for await (const file of files) await writeFile(archive, file, signal);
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
