import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '../../../components/Chip';
import { HorizontalList } from '../../../components/HorizontalList';
import { LinkButton } from '../../../components/LinkButton';

/** A collapsible row of sentence starters, which closes once one is chosen. */
export function Starters({ starters, onSelect }) {
  const [isExpanded, setIsExpanded] = useState(false);

  function selectStarter(starter) {
    setIsExpanded(false);
    onSelect(starter);
  }

  return (
    <>
      <LinkButton
        label={isExpanded ? 'Hide starters' : 'Stuck? Try a starter'}
        icon={isExpanded ? ChevronUp : Lightbulb}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      />
      {isExpanded && (
        <HorizontalList>
          {starters.map((starter) => (
            <Chip
              key={starter}
              label={starter}
              onPress={() => selectStarter(starter)}
              style={styles.chip}
            />
          ))}
        </HorizontalList>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start' },
  chip: { marginBottom: 10 },
});
