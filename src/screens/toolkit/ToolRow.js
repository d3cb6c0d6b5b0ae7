import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { getToolAppearance } from '../../components/contentAppearance';
import { IconBadge } from '../../components/IconBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ROUTES } from '../../navigation/routes';
import { SPACING } from '../../theme/layout';
import { HeartButton } from './HeartButton';

/**
 * A card that opens `tool`, with its ♡ button and `trailing`. Other props go to the part that
 * opens the tool, which is a sibling of the buttons so that a screen reader reaches each of them.
 */
export function ToolRow({ tool, description, trailing, style, ...props }) {
  const navigation = useNavigation();
  const { icon, accent, caption } = getToolAppearance(tool);
  return (
    <Card style={[styles.card, style]}>
      <Touchable
        aria-label={[tool.title, caption, description].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate(ROUTES.toolDetail, { toolId: tool.id })}
        style={styles.content}
        {...props}
      >
        <View style={styles.heading}>
          <IconBadge icon={icon} accent={accent} />
          <View style={styles.texts}>
            <Text variant="label">{tool.title}</Text>
            <Text variant="caption" color={accent}>
              {caption}
            </Text>
          </View>
        </View>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </Touchable>
      <View style={description ? styles.topButton : undefined}>
        <HeartButton tool={tool} />
      </View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: 4 },
  content: { flex: 1, gap: 10, paddingLeft: 14, paddingVertical: 14 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  topButton: { alignSelf: 'flex-start', marginTop: 14, marginRight: 4 },
  texts: { flex: 1, gap: 2 },
});
