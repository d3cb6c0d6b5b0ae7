import { StyleSheet, View } from 'react-native';

import { CARD_SHADOW, RADII, SPACING } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { Touchable } from './Touchable';

/** A surface card. It is a button when it has `onPress`. */
export function Card({ style, ...props }) {
  const { colors } = useTheme();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, { backgroundColor: colors.surface }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.card, borderRadius: RADII.card, boxShadow: CARD_SHADOW },
});
