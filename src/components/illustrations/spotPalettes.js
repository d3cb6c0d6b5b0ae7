const OBJECT_COLORS = {
  paper: '#FFFFFF',
  paperShade: '#DCE8F5',
  line: '#B4C9E0',
  ink: '#1D3A5F',
  metal: '#34577F',
  blue: '#2F86D0',
  blueShade: '#1B65A8',
  coral: '#F58B6C',
  coralShade: '#DB6A50',
  gold: '#FCCB62',
  goldShade: '#E9A73E',
  teal: '#3DB8A5',
  green: '#3F9E6B',
  pink: '#EE7BA3',
  pinkShade: '#CF5685',
  violet: '#8A6BE0',
  wood: '#C58E62',
  woodShade: '#9A6845',
  skin: '#E9B48F',
};

const DARK_OBJECT_COLORS = {
  ...OBJECT_COLORS,
  paper: '#E6EFFB',
  paperShade: '#C8D9EE',
  line: '#9DB6D6',
  ink: '#101F3A',
  metal: '#A9C0DE',
  blue: '#4A9CE2',
  blueShade: '#2F78C0',
  violet: '#A088F0',
  green: '#5DBE88',
};

const LIGHT_BACKDROPS = {
  blue: {
    sky: ['#A9DAFA', '#DDF1FE'],
    range: '#9ACEF4',
    peak: '#7FC0EF',
    hill: '#5AA9E3',
    ground: '#BDE5FB',
    tree: '#2273B6',
  },
  teal: {
    sky: ['#A8E4DF', '#DDF5EC'],
    range: '#9FDDD5',
    peak: '#7BCCC6',
    hill: '#58B9B2',
    ground: '#B6EAE2',
    tree: '#1B8380',
  },
  green: {
    sky: ['#B6E5DA', '#E8F4D3'],
    range: '#AEDFC3',
    peak: '#8FCFB2',
    hill: '#74C297',
    ground: '#B3E1AC',
    tree: '#2C805B',
  },
  orange: {
    sky: ['#FFCFB3', '#FFEBCF'],
    range: '#F9C3A0',
    peak: '#F5B496',
    hill: '#ECA083',
    ground: '#FCDDB9',
    tree: '#B9634F',
  },
  pink: {
    sky: ['#F9C6DB', '#FFE6E0'],
    range: '#F5C0D5',
    peak: '#EBA8C6',
    hill: '#DE92B8',
    ground: '#FAD6E2',
    tree: '#A8508A',
  },
  violet: {
    sky: ['#CCC2F9', '#EEE3FB'],
    range: '#C7BCF4',
    peak: '#B0A3EC',
    hill: '#9A8CE0',
    ground: '#D6D0F9',
    tree: '#5F50B2',
  },
};

const DARK_BACKDROPS = {
  blue: {
    sky: ['#14305A', '#3873B3'],
    range: '#1F4778',
    peak: '#5189C9',
    hill: '#183A68',
    ground: '#245287',
    tree: '#0E264A',
  },
  teal: {
    sky: ['#11364A', '#2F8488'],
    range: '#1A535F',
    peak: '#42939A',
    hill: '#144352',
    ground: '#1E5C68',
    tree: '#0B2C39',
  },
  green: {
    sky: ['#133643', '#3C826C'],
    range: '#20524C',
    peak: '#48907A',
    hill: '#194440',
    ground: '#245A49',
    tree: '#0D2C2D',
  },
  orange: {
    sky: ['#2B2B58', '#B86F66'],
    range: '#63445A',
    peak: '#70506E',
    hill: '#4A3650',
    ground: '#5C4054',
    tree: '#2B2340',
  },
  pink: {
    sky: ['#2D2550', '#9A5284'],
    range: '#583661',
    peak: '#96629A',
    hill: '#432B55',
    ground: '#55335F',
    tree: '#291D40',
  },
  violet: {
    sky: ['#1F2458', '#6257B5'],
    range: '#38387C',
    peak: '#6C68BF',
    hill: '#2B2D6A',
    ground: '#3B3B82',
    tree: '#1A1C4A',
  },
};

const LIGHT_SHARED = { ...OBJECT_COLORS, light: '#FFDC94', snow: '#FFFFFF', shade: '#35589A' };
const DARK_SHARED = { ...DARK_OBJECT_COLORS, light: '#FFEBB8', snow: '#C5D6EE', shade: '#08142B' };

export function getSpotPalette(tone, isDark) {
  return isDark
    ? { ...DARK_SHARED, ...DARK_BACKDROPS[tone] }
    : { ...LIGHT_SHARED, ...LIGHT_BACKDROPS[tone] };
}
