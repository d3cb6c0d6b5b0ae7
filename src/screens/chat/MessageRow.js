import { useNavigation } from '@react-navigation/native';
import Coffee from 'lucide-react-native/icons/coffee';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ContentRow } from '../../components/ContentRow';
import { Icon } from '../../components/Icon';
import { LinkButton } from '../../components/LinkButton';
import { Text } from '../../components/Text';
import { getContentItem } from '../../data/content';
import { useOpenContent } from '../../hooks/useOpenContent';
import { ROUTES } from '../../navigation/routes';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';
import { Bubble } from './Bubble';
import { CrisisHelpCard } from './CrisisHelpCard';
import { getFailureText } from './failureText';

function CrisisHelpLink() {
  const navigation = useNavigation();
  return (
    <LinkButton
      icon={LifeBuoy}
      label="Crisis Help"
      onPress={() => navigation.navigate(ROUTES.crisisHelp)}
    />
  );
}

function ContentCards({ cardIds }) {
  const openContent = useOpenContent();
  // A stored id can name an item that this version of the app does not have.
  const items = cardIds.map(getContentItem).filter(Boolean);
  return items.map((item) => (
    <ContentRow key={item.id} item={item} onPress={() => openContent(item)} style={styles.card} />
  ));
}

function Failure({ message, canRetry, onRetry }) {
  return (
    <View style={styles.failure}>
      <Text
        variant="caption"
        color={message.failure === 'noConsent' ? 'textSecondary' : 'danger'}
        align="right"
      >
        {getFailureText(message)}
      </Text>
      <View style={styles.failureActions}>
        <CrisisHelpLink />
        <LinkButton
          icon={RotateCw}
          label="Retry"
          disabled={!canRetry}
          onPress={() => onRetry(message.id)}
        />
      </View>
    </View>
  );
}

// Not a `Notice`: its alert role would be announced again each time the row scrolls into view.
function BreakReminder({ text }) {
  const { colors } = useTheme();
  return (
    <Card style={[styles.breakReminder, { backgroundColor: colors.violetTint }]}>
      <Icon icon={Coffee} color="violet" />
      <Text style={styles.breakText}>{text}</Text>
    </Card>
  );
}

export const MessageRow = memo(function MessageRow({
  message,
  dayLabel,
  hasCrisisCard,
  hasFailed,
  canRetry,
  onRetry,
}) {
  const { kind, role, text, cardIds } = message;
  return (
    <View style={styles.row}>
      {dayLabel !== null && (
        <Text variant="captionStrong" color="textSecondary" align="center" style={styles.day}>
          {dayLabel}
        </Text>
      )}
      {kind === 'breakReminder' ? (
        <BreakReminder text={text} />
      ) : (
        <Bubble author={role} text={text} />
      )}
      <ContentCards cardIds={cardIds} />
      {kind === 'refusal' && <CrisisHelpLink />}
      {hasFailed && <Failure message={message} canRetry={canRetry} onRetry={onRetry} />}
      {hasCrisisCard && <CrisisHelpCard />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: 8, paddingTop: SPACING.gap },
  day: { paddingVertical: 4 },
  card: { width: '86%', minWidth: 280 },
  failure: { alignItems: 'flex-end' },
  failureActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.gutter,
  },
  breakReminder: { flexDirection: 'row', gap: SPACING.gap },
  breakText: { flex: 1 },
});
