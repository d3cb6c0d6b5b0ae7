import Compass from 'lucide-react-native/icons/compass';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Palette from 'lucide-react-native/icons/palette';

import { GroupRow, RowGroup } from '../../components/RowGroup';
import { formatCount } from '../../domain/formatting';

// Every collection that is not named here is summarized in one last row.
const COUNTED_ROWS = [
  {
    name: 'journal',
    icon: NotebookPen,
    accent: 'blue',
    nouns: ['journal entry', 'journal entries'],
  },
  { name: 'sketches', icon: Palette, accent: 'orange', nouns: ['sketch', 'sketches'] },
  { name: 'customTools', icon: HeartHandshake, accent: 'pink', nouns: ['custom tool'] },
  { name: 'chat', icon: MessageCircle, accent: 'violet', nouns: ['chat message'] },
  { name: 'interviewResults', icon: Compass, accent: 'teal', nouns: ['Self-Interview result'] },
];

/** `counts` maps a collection name to its number of records in a backup. */
export function RecordCounts({ counts }) {
  const rows = COUNTED_ROWS.filter(({ name }) => name === 'journal' || name in counts);
  const hasOtherRecords = Object.keys(counts).some(
    (name) => !rows.some((row) => row.name === name),
  );
  return (
    <RowGroup>
      {rows.map(({ name, icon, accent, nouns }) => (
        <GroupRow
          key={name}
          icon={icon}
          accent={accent}
          label={formatCount(counts[name] ?? 0, ...nouns)}
        />
      ))}
      {hasOtherRecords && (
        <GroupRow icon={ListChecks} accent="green" label="Toolkit, progress and history" />
      )}
    </RowGroup>
  );
}
