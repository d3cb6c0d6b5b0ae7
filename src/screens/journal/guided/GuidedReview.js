import PenLine from 'lucide-react-native/icons/pen-line';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ScrollBody } from '../../../components/ScrollBody';
import { Text } from '../../../components/Text';
import { getEntryTitle } from '../../../domain/journalEntry';
import { EntryDateLine } from '../editor/EntryDateLine';
import { EntryFrame } from '../editor/EntryFrame';

function AnswerCard({ question, text, onEdit }) {
  const isSkipped = text.trim() === '';
  return (
    <Card style={styles.card}>
      <View style={styles.questionRow}>
        <Text role="heading" variant="label" style={styles.question}>
          {question}
        </Text>
        <IconButton
          icon={PenLine}
          label={`Edit answer: ${question}`}
          color="blue"
          onPress={onEdit}
          style={styles.editButton}
        />
      </View>
      {isSkipped ? (
        <Text color="textSecondary">Skipped</Text>
      ) : (
        <Text selectable variant="entry">
          {text}
        </Text>
      )}
    </Card>
  );
}

/** A finished guided entry, as questions and answers. */
export function GuidedReview({ draft, onEditAnswer, onDone }) {
  const { entry } = draft;
  return (
    <EntryFrame draft={draft} onDone={onDone}>
      <ScrollBody isAboveBar contentContainerStyle={styles.body}>
        <EntryDateLine entry={entry} />
        <Text role="heading" variant="promptLarge">
          {getEntryTitle(entry)}
        </Text>
        {entry.answers.map((answer, index) => (
          <AnswerCard key={index} {...answer} onEdit={() => onEditAnswer(index)} />
        ))}
      </ScrollBody>
    </EntryFrame>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: 4 },
  card: { gap: 6 },
  questionRow: { flexDirection: 'row', gap: 4 },
  question: { flex: 1 },
  editButton: { marginVertical: -12, marginRight: -10 },
});
