import { useTheme } from '../theme/ThemeProvider';

/** A decorative Lucide icon. `color` and `fill` are colour roles of the theme. */
export function Icon({ icon: Glyph, size = 20, color = 'text', fill }) {
  const { colors } = useTheme();
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      fill={fill ? colors[fill] : 'none'}
      style={{ flexShrink: 0 }}
    />
  );
}
