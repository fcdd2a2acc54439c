export function createFakeDevice() {
  const device = {
    canOpenUrls: true,
    openedUrls: [],
    openedSettingsCount: 0,
    getName: () => 'Simulated phone',
    async openUrl(url) {
      device.openedUrls.push(url);
      return device.canOpenUrls;
    },
    async openSettings() {
      device.openedSettingsCount += 1;
    },
  };
  return device;
}
