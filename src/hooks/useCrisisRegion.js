import { getCrisisRegion } from '../domain/crisisLines';
import { useServices } from './useServices';
import { useSetting } from './useSetting';

/** Returns `[region, setRegionCode]`. The device's region applies until the user picks one. */
export function useCrisisRegion() {
  const { locale } = useServices();
  const [regionCode, setRegionCode] = useSetting('crisisRegion');
  return [getCrisisRegion(regionCode ?? locale.getRegionCode()), setRegionCode];
}
