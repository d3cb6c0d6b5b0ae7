import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { FONT_ASSETS } from '../theme/fonts';
import { useServices } from './useServices';
import { useStores } from './useStores';

function hasLoadEnded({ status }) {
  return status !== 'loading';
}

/** Loads what the first screen needs, then hides the splash screen and returns true. */
export function useLaunch() {
  const { systemUi } = useServices();
  const { settings, dailyPrompt } = useStores();
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);
  const hasSettings = useStore(settings, hasLoadEnded);
  const hasDailyPrompt = useStore(dailyPrompt, hasLoadEnded);
  const isReady = (hasFonts || Boolean(fontError)) && hasSettings && hasDailyPrompt;

  useEffect(() => {
    settings.load();
    dailyPrompt.load();
  }, [settings, dailyPrompt]);

  useEffect(() => {
    if (isReady) systemUi.hideSplashScreen();
  }, [isReady, systemUi]);

  return isReady;
}
