export const links = {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  // A page cannot open the browser's settings.
  async openSettings() {
    window.alert('Allow the camera in the site settings, at the left of the address bar.');
  },
};
