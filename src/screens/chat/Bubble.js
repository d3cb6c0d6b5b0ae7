import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { CARD_SHADOW, RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';

const TAIL_RADIUS = 6;

/** The shape of a speech bubble. `author` is 'user' or 'bot'. */
export function BubbleFrame({ author, style, ...props }) {
  const { colors } = useTheme();
  const backgroundColor = author === 'user' ? colors.userBubble : colors.surface;
  return <View style={[styles.bubble, styles[author], { backgroundColor }, style]} {...props} />;
}

/** A speech bubble of plain text: model output is never parsed for markup or links. */
export function Bubble({ author, text }) {
  const isUser = author === 'user';
  return (
    <BubbleFrame author={author}>
      <Text
        selectable
        color={isUser ? 'onUserBubble' : 'text'}
        aria-label={`${isUser ? 'You' : 'Tarn'}: ${text}`}
      >
        {text}
      </Text>
    </BubbleFrame>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.card,
  },
  user: { alignSelf: 'flex-end', borderBottomRightRadius: TAIL_RADIUS },
  bot: { alignSelf: 'flex-start', borderBottomLeftRadius: TAIL_RADIUS, boxShadow: CARD_SHADOW },
});
