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
  const { sharing, systemUi } = useServices();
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
    // The next launch retries a failed removal of the last readable export.
    sharing.removeTemporaryFiles().catch(() => {});
  }, [sharing]);

  useEffect(() => {
    if (isReady) systemUi.hideSplashScreen();
  }, [isReady, systemUi]);

  return isReady;
}
