import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

/** Decorative SVG root. `viewBox` covers the view and is cropped at the left or the top. */
export function Canvas({ viewBox, width, height, style, children }) {
  return (
    <View aria-hidden style={[styles.canvas, { width, height }, style]}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="xMaxYMax slice">
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden', pointerEvents: 'none' },
});
