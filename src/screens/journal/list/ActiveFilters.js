import X from 'lucide-react-native/icons/x';

import { Button } from '../../../components/Button';
import { HorizontalList } from '../../../components/HorizontalList';
import { NO_FILTERS } from '../../../domain/entrySearch';
import { getMoodLabel } from '../../../domain/moods';
import { TOPIC_LABELS } from '../../../domain/topics';

/** One button for each active filter, which removes it. */
export function ActiveFilters({ filters, onChange }) {
  const activeFilters = [
    filters.mood && { name: 'mood', label: getMoodLabel(filters.mood) },
    filters.topic && { name: 'topic', label: TOPIC_LABELS[filters.topic] },
    filters.isStarred && { name: 'isStarred', label: 'Starred' },
  ].filter(Boolean);
  return (
    <HorizontalList>
      {activeFilters.map(({ name, label }) => (
        <Button
          key={name}
          label={label}
          aria-label={`Remove filter: ${label}`}
          variant="secondary"
          isCompact
          trailingIcon={X}
          onPress={() => onChange({ ...filters, [name]: NO_FILTERS[name] })}
        />
      ))}
    </HorizontalList>
  );
}
