// Each function returns the `{body, headers}` of a request.

export function encodeUrlEncodedForm(fields) {
  return {
    body: String(new URLSearchParams(fields)),
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
  };
}

export async function encodeMultipartForm(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  const encodedForm = new Response(form);
  return {
    body: Buffer.from(await encodedForm.arrayBuffer()),
    headers: { 'content-type': encodedForm.headers.get('content-type') },
  };
}
