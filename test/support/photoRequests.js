/** Sends `fields` to `POST /photos` as `account`. A Buffer becomes a file part. */
export async function postPhoto(account, fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(
      name,
      Buffer.isBuffer(value) ? new File([value], 'photo.jpg', { type: 'image/jpeg' }) : value,
    );
  }
  const encodedForm = new Response(form);
  return account.request('POST', '/photos', Buffer.from(await encodedForm.arrayBuffer()), {
    'content-type': encodedForm.headers.get('content-type'),
  });
}
