export function createFakeScreenPrivacy() {
  const screenPrivacy = {
    isEnabled: false,

    async enable() {
      screenPrivacy.isEnabled = true;
    },
  };
  return screenPrivacy;
}
