import { convertDownloadFailure } from '../../../src/services/convertDownloadFailure.js';

const STALL_TIMEOUT_MS = 30_000;

async function fetchBlob(request) {
  const controller = new AbortController();
  const startStallTimer = () => setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
  let stallTimer = startStallTimer();

  const timerResetStream = new TransformStream({
    transform(chunk, streamController) {
      clearTimeout(stallTimer);
      stallTimer = startStallTimer();
      streamController.enqueue(chunk);
    },
  });

  try {
    const response = await fetch(request.url, {
      headers: request.headers,
      signal: controller.signal,
    });
    const body = response.body.pipeThrough(timerResetStream);
    return { response, blob: await new Response(body, { headers: response.headers }).blob() };
  } catch {
    throw convertDownloadFailure();
  } finally {
    clearTimeout(stallTimer);
  }
}

export async function downloadBlob(request) {
  const { response, blob } = await fetchBlob(request);
  if (!response.ok)
    throw convertDownloadFailure({ status: response.status, bodyText: await blob.text() });
  return blob;
}
