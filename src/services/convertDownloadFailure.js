import { convertAxiosError } from './api/ApiRequestError.js';

function parseErrorBody(bodyText) {
  try {
    return JSON.parse(bodyText);
  } catch {
    // A proxy or a captive portal responds with HTML.
    return null;
  }
}

/** Classifies a failed file download like any API error. No `status` means no response. */
export function convertDownloadFailure({ status, bodyText } = {}) {
  return convertAxiosError({ response: { status, data: parseErrorBody(bodyText) } });
}
