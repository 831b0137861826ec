import { ApiError } from '../errors/ApiError.js';

export const APP_VERSION_PATTERN = /^\d+\.\d+\.\d+$/;

const versionCollator = new Intl.Collator('en', { numeric: true });

/** onRequest hook. Browsers and integrations send no `X-App-Version` and are not checked. */
export async function requireSupportedAppVersion(request) {
  const appVersion = request.headers['x-app-version'];
  if (appVersion === undefined) return;
  if (versionCollator.compare(appVersion, request.server.config.minimumAppVersion) < 0) {
    throw new ApiError(
      426,
      'upgrade_required',
      'Update Dentwright to continue. Your work stays on this phone.',
    );
  }
}
