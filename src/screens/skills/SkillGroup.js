import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { DoneMark } from '../../components/DoneMark';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TopicBanner } from '../../components/TopicBanner';
import { Touchable } from '../../components/Touchable';
import { formatSkillCaption } from '../../domain/skills';
import { TOPIC_LABELS } from '../../domain/topics';
import { useOpenContent } from '../../hooks/useOpenContent';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';

function SkillRow({ skill, isPractised, hasDivider }) {
  const { colors } = useTheme();
  const openContent = useOpenContent();
  const caption = `${formatSkillCaption(skill)}${isPractised ? ' · Practised' : ''}`;
  return (
    <Touchable
      aria-label={`${skill.title}, ${skill.summary} ${caption}`}
      onPress={() => openContent(skill)}
      style={[styles.row, hasDivider && [styles.divider, { borderColor: colors.border }]]}
    >
      <View style={styles.texts}>
        <Text variant="label">{skill.title}</Text>
        <Text variant="caption" color="textSecondary">
          {skill.summary}
        </Text>
        <Text variant="captionStrong" color={isPractised ? 'green' : 'blue'}>
          {caption}
        </Text>
      </View>
      {isPractised ? <DoneMark /> : <Icon icon={ChevronRight} color="textSecondary" />}
    </Touchable>
  );
}

export function SkillGroup({ topic, skills, practisedIds }) {
  return (
    <Card style={styles.card}>
      <TopicBanner topic={topic} landscapeHeight={80}>
        <Text role="heading" variant="title" color="onHeader">
          {TOPIC_LABELS[topic]}
        </Text>
      </TopicBanner>
      {skills.map((skill, index) => (
        <SkillRow
          key={skill.id}
          skill={skill}
          isPractised={practisedIds.includes(skill.id)}
          hasDivider={index > 0}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    marginHorizontal: SPACING.card,
    paddingVertical: 14,
  },
  divider: { borderTopWidth: 1 },
  texts: { flex: 1, gap: 3 },
});
