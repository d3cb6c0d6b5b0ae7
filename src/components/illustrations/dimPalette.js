// The gamma curve keeps pastels saturated; multiplying alone would turn them grey.
const GAMMA = 1.25;

function parseChannels(hexColor) {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

function dimColor(hexColor, tintColor) {
  const tintChannels = parseChannels(tintColor);
  const channels = parseChannels(hexColor).map((channel, index) =>
    Math.round((channel / 255) ** GAMMA * tintChannels[index]),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/**
 * Returns the dark-theme variant of a panorama palette: each #RRGGBB value is multiplied by
 * `darkTint`, except `light` and `accent`, and `darkOverrides` replaces the results.
 */
export function dimPalette({ darkTint, darkOverrides, light, accent, ...colors }) {
  const dimValue = (value) =>
    Array.isArray(value) ? value.map(dimValue) : dimColor(value, darkTint);
  const dimmedEntries = Object.entries(colors).map(([key, value]) => [key, dimValue(value)]);
  return { ...Object.fromEntries(dimmedEntries), light, accent, ...darkOverrides };
}
