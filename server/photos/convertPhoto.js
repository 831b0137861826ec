import {
  MAX_PHOTO_PIXELS,
  STORED_PHOTO_EDGE_PIXELS,
} from '@dentwright/domain/photos/photoLimits.js';
import { Semaphore } from 'async-mutex';
import sharp from 'sharp';
import { createFieldError } from '../errors/ApiError.js';

const THUMBNAIL_EDGE_PIXELS = 400;
const JPEG_OPTIONS = { quality: 80 };

// Image work shares libuv's four threads with password hashing and file access.
const conversionSemaphore = new Semaphore(2);

// No upload is ever read twice, so the cache would only hold memory.
sharp.cache(false);
// Untrusted bytes must not reach the parsers of other formats, such as SVG and TIFF.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'],
});

function rejectAsUnreadable() {
  throw createFieldError(
    415,
    'not_an_image',
    'file',
    'This file is not a complete JPEG, PNG or WebP photo',
  );
}

const getResizeOptions = (edgePixels) => ({
  width: edgePixels,
  height: edgePixels,
  fit: 'inside',
  withoutEnlargement: true,
});

async function assertPixelLimit(upload) {
  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(rejectAsUnreadable);
  if (width * height > MAX_PHOTO_PIXELS) {
    const message = `This photo is over the limit of ${MAX_PHOTO_PIXELS / 1e6} megapixels`;
    throw createFieldError(413, 'too_large', 'file', message);
  }
}

/** Re-encodes an upload as upright `{full, thumbnail}` JPEGs, which drops all of its metadata. */
export async function convertPhoto(upload) {
  if (upload.length === 0) rejectAsUnreadable();
  await assertPixelLimit(upload);

  return conversionSemaphore.runExclusive(async () => {
    // Some phones write JPEGs that decode correctly but with warnings.
    const full = await sharp(upload, { autoOrient: true, failOn: 'error' })
      .resize(getResizeOptions(STORED_PHOTO_EDGE_PIXELS))
      .flatten({ background: 'white' })
      .jpeg(JPEG_OPTIONS)
      .toBuffer()
      .catch(rejectAsUnreadable);
    const thumbnail = await sharp(full)
      .resize(getResizeOptions(THUMBNAIL_EDGE_PIXELS))
      .jpeg(JPEG_OPTIONS)
      .toBuffer();
    return { full, thumbnail };
  });
}
