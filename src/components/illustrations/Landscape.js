import { memo } from 'react';

import { useTheme } from '../../theme/ThemeProvider';
import { getLandscapePalette } from './landscapePalettes';
import { Birds, Cloud, Moon, Ripples, Stars, Sun } from './shapes';
import { HorizonGlow, LakeTerrain, Panorama, RightShore } from './terrain';

function MorningSky({ palette }) {
  return (
    <>
      <Sun x={342} y={54} radius={18} color={palette.light} />
      <Birds x={304} y={26} color={palette.snow} />
    </>
  );
}

function AfternoonSky({ palette }) {
  return (
    <>
      <Sun x={342} y={30} radius={15} color={palette.light} />
      <Cloud x={366} y={46} scale={0.85} color={palette.snow} />
      <Cloud x={226} y={60} scale={0.6} color={palette.snow} opacity={0.7} />
    </>
  );
}

function EveningSky({ palette }) {
  return (
    <>
      <Sun x={342} y={74} radius={22} color={palette.light} />
      <Stars x={342} y={24} color={palette.snow} opacity={0.7} />
    </>
  );
}

function NightSky({ palette }) {
  return (
    <>
      <Moon x={346} y={34} scale={1.15} color={palette.light} />
      <Stars x={340} y={24} color={palette.snow} />
    </>
  );
}

const SKIES = {
  morning: MorningSky,
  afternoon: AfternoonSky,
  evening: EveningSky,
  night: NightSky,
};

const PEAK_PLACEMENT = { x: 286, y: 47, scale: 0.9 };

/** The mountain lake on a transparent sky, as wide as its parent. */
export const Landscape = memo(function Landscape({ timeOfDay, height = 130, style }) {
  const { isDark } = useTheme();
  const palette = getLandscapePalette(timeOfDay, isDark);
  const Sky = SKIES[timeOfDay];
  return (
    <Panorama height={height} style={style}>
      <HorizonGlow palette={palette} />
      <Sky palette={palette} />
      <LakeTerrain palette={palette} peak={PEAK_PLACEMENT} />
      <Ripples x={332} y={104} color={palette.light} />
      <RightShore palette={palette} />
    </Panorama>
  );
});
