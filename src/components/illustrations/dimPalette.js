const DIM_COLOR = '#0B1A36';

function parseChannels(hexColor) {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

function dimColor(hexColor, ratio) {
  const targetChannels = parseChannels(DIM_COLOR);
  const channels = parseChannels(hexColor).map((channel, index) =>
    Math.round(channel + (targetChannels[index] - channel) * ratio),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Mixes each #RRGGBB value or array of values in `palette` with DIM_COLOR; `ratio` is 0 to 1. */
export function dimPalette(palette, ratio) {
  return Object.fromEntries(
    Object.entries(palette).map(([key, value]) => [
      key,
      Array.isArray(value) ? value.map((color) => dimColor(color, ratio)) : dimColor(value, ratio),
    ]),
  );
}

/** The dark-theme variant of a panorama palette. Light sources and accents stay bright. */
export function dimPanoramaPalette(palette, ratio = 0.5) {
  const { light, accent, snow } = palette;
  return { ...dimPalette(palette, ratio), ...dimPalette({ snow }, 0.25), light, accent };
}
