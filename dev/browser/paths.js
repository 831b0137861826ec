/** Paths on the page's own origin, which Vite proxies so that the browser needs no certificate. */
export const API_PATH = '/api';
export const DEV_LISTENER_PATH = '/dev';
export const PDF_PRINTER_PATH = `${DEV_LISTENER_PATH}/pdf`;
export const BILLING_PORTAL_PATH = `${DEV_LISTENER_PATH}/billing`;
