import { Text as NativeText } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { MAX_FONT_SCALES, TEXT_STYLES } from '../theme/typography';

/** `variant` is a key of `TEXT_STYLES`; `color` is a colour role of the theme. */
export function Text({ variant = 'body', color = 'text', align, style, ...props }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
