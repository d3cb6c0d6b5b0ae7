export function createFakeSystemUi() {
  const systemUi = {
    isSplashScreenVisible: true,
    appearance: 'system',
    backgroundColor: null,

    hideSplashScreen() {
      systemUi.isSplashScreenVisible = false;
    },

    setAppearance(appearance) {
      systemUi.appearance = appearance;
    },

    async setBackgroundColor(color) {
      systemUi.backgroundColor = color;
    },
  };
  return systemUi;
}
