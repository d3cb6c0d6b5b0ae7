import { dimPalette } from './dimPalette';

const LANDSCAPE_PALETTES = {
  morning: {
    glow: ['#C9B8F5', '#FFD6B0'],
    range: '#77AEE3',
    peak: '#8FC0EE',
    shade: '#2456A6',
    snow: '#FFF5EC',
    hill: '#468FD2',
    shore: '#2472B8',
    tree: '#11508F',
    water: ['#FFE6D6', '#D3E3FB', '#B4E0FA'],
    light: '#FFE3A3',
    darkTint: '#8A98B8',
    darkOverrides: { glow: ['#7A6FC0', '#F0A98E'], snow: '#EBDDE6', water: ['#6674AE', '#27508A'] },
  },
  afternoon: {
    glow: ['#4DB8F5', '#B5E8FF'],
    range: '#5FAEE6',
    peak: '#86C6F2',
    shade: '#14589E',
    snow: '#FFFFFF',
    hill: '#3AA5B4',
    shore: '#1D8791',
    tree: '#0C5C70',
    water: ['#8FDCF7', '#C6ECFD'],
    light: '#FFE78F',
    darkTint: '#7A9CBC',
    darkOverrides: { snow: '#CFE3F7', water: ['#3884B5', '#215688'] },
  },
  evening: {
    glow: ['#E58BC8', '#FFB184'],
    range: '#8670BE',
    peak: '#7868BA',
    shade: '#2B2A78',
    snow: '#FFDAD2',
    hill: '#5254A3',
    shore: '#383F8A',
    tree: '#222B6B',
    water: ['#F8B7A2', '#9B95DA'],
    light: '#FFD08A',
    darkTint: '#9C94AE',
    darkOverrides: { glow: ['#A04FA0', '#E8836B'], snow: '#E5B9C4', water: ['#8D5885', '#363874'] },
  },
  night: {
    glow: ['#2F68B5', '#4F86CB'],
    range: '#27528F',
    peak: '#3868A8',
    shade: '#0A1F47',
    snow: '#C5DAF4',
    hill: '#1A4079',
    shore: '#123062',
    tree: '#0B2149',
    water: ['#3568A8', '#1B4680'],
    light: '#FFEBB8',
    darkTint: '#DCDCDC',
    darkOverrides: { snow: '#A9C2E4' },
  },
};

export function getLandscapePalette(timeOfDay, isDark) {
  const palette = LANDSCAPE_PALETTES[timeOfDay];
  return isDark ? dimPalette(palette) : palette;
}
