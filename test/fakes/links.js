export function createFakeLinks() {
  const links = {
    canOpenUrls: true,
    openedUrls: [],
    settingsOpenCount: 0,

    async openUrl(url) {
      if (!links.canOpenUrls) {
        throw new Error(`Unable to open URL: ${url}`);
      }
      links.openedUrls.push(url);
    },

    async openSystemSettings() {
      links.settingsOpenCount += 1;
    },
  };
  return links;
}
