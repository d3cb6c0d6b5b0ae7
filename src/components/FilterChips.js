import { useRef } from 'react';

import { TOPIC_LABELS } from '../domain/topics';
import { SPACING } from '../theme/layout';
import { Chip } from './Chip';
import { HorizontalList } from './HorizontalList';

/** A single-choice chip row. `labels` maps each value to its label; null means `allLabel`. */
export function FilterChips({ name, labels, allLabel = 'All', value, onChange }) {
  const listRef = useRef(null);
  const options = [[null, allLabel], ...Object.entries(labels)];

  // A row that opens with a preselected value must show that chip.
  function scrollToChip({ nativeEvent }) {
    listRef.current?.scrollTo({ x: nativeEvent.layout.x - 3 * SPACING.gutter, animated: false });
  }

  return (
    <HorizontalList ref={listRef} role="radiogroup" aria-label={name}>
      {options.map(([optionValue, label]) => (
        <Chip
          key={label}
          label={label}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
          onLayout={optionValue === value ? scrollToChip : undefined}
        />
      ))}
    </HorizontalList>
  );
}

export function TopicChips(props) {
  return <FilterChips name="Topic" labels={TOPIC_LABELS} {...props} />;
}
