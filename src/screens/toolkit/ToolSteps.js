import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { getToolAppearance } from '../../components/contentAppearance';
import { Icon } from '../../components/Icon';
import { NumberedSteps } from '../../components/NumberedSteps';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';

function CardHeading({ tool, title }) {
  const { icon, accent } = getToolAppearance(tool);
  return (
    <View style={styles.heading}>
      <Icon icon={icon} size={18} color={accent} />
      <Text role="heading" variant="captionStrong" color={accent}>
        {title}
      </Text>
    </View>
  );
}

export function BundledToolSteps({ tool }) {
  const { colors } = useTheme();
  return (
    <Card>
      <CardHeading tool={tool} title="When to use it" />
      <Text color="textSecondary">{tool.body}</Text>
      <View style={[styles.divider, { backgroundColor: colors.border }]} />
      <NumberedSteps steps={tool.steps} accent={getToolAppearance(tool).accent} />
    </Card>
  );
}

/** The user's text is shown exactly as typed: it is neither split into steps nor parsed. */
export function CustomToolSteps({ tool }) {
  return (
    <Card>
      <CardHeading tool={tool} title="Your steps" />
      <Text variant="entry">{tool.steps}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: 6 },
  divider: { height: 1, marginVertical: SPACING.card },
});
