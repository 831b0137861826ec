import { encodeMultipartForm } from './formBodies.js';
import { createTestJpeg } from './photoImages.js';

/** Sends `fields` to `POST /photos` as `account`. `file` is a Buffer. */
export async function postPhoto(account, { file, ...fields }) {
  const { body, headers } = await encodeMultipartForm({
    ...fields,
    ...(file && { file: new File([file], 'photo.jpg', { type: 'image/jpeg' }) }),
  });
  return account.request('POST', '/photos', body, headers);
}

/** Like `postPhoto`, with a small valid JPEG as the file. */
export async function postTestPhoto(account, fields) {
  return postPhoto(account, { ...fields, file: await createTestJpeg() });
}
