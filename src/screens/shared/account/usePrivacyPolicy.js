import { useServices } from '../../../services/ServicesContext.js';
import { showErrorToast } from '../errors/showErrorToast.js';

/** Returns a function that opens the server's privacy page. */
export function usePrivacyPolicy() {
  const { config, links } = useServices();
  return () => links.openUrl(`${config.apiUrl}/privacy`).catch(showErrorToast);
}
