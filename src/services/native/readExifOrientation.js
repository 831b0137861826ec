import { read } from '@dr.pogodin/react-native-fs';
import { createReader } from 'exifreader/core';
import { jpeg } from 'exifreader/formats';
import { Orientation } from 'exifreader/tags/exif';

// The EXIF segment is at the start of a JPEG, and holds at most 64 KB.
const HEADER_BYTE_COUNT = 128 * 1024;
const JPEG_SIGNATURE = '\xff\xd8';

const exifReader = createReader({ formats: [jpeg], tags: [Orientation] });

/** Resolves with undefined for an image that declares no orientation. */
export async function readExifOrientation(absolutePath) {
  // The library's `ascii` encoding gives one character for each byte.
  const header = await read(absolutePath, HEADER_BYTE_COUNT, 0, 'ascii');
  if (!header.startsWith(JPEG_SIGNATURE)) return undefined;
  const bytes = Uint8Array.from(header, (character) => character.charCodeAt(0));
  const tags = await exifReader.load(bytes.buffer);
  return tags.exif?.Orientation?.value;
}
