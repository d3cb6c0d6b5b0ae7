import Smile from 'lucide-react-native/icons/smile';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { MoodFace } from '../../../components/illustrations/MoodFace';
import { MoodPicker } from '../../../components/MoodPicker';
import { Sheet } from '../../../components/Sheet';
import { getMoodLabel } from '../../../domain/moods';

export function MoodChip({ mood, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectMood(nextMood) {
    setIsOpen(false);
    onChange(nextMood);
  }

  return (
    <>
      <Chip
        label={mood ? getMoodLabel(mood) : 'Mood'}
        aria-label={mood ? `Mood: ${getMoodLabel(mood)}` : 'Add mood'}
        leading={
          mood ? <MoodFace mood={mood} size={28} /> : <Icon icon={Smile} size={24} color="blue" />
        }
        onPress={() => setIsOpen(true)}
        style={styles.chip}
      />
      {isOpen && (
        <Sheet title="How are you feeling?" onClose={() => setIsOpen(false)}>
          <Card style={styles.card}>
            <MoodPicker value={mood} onChange={selectMood} />
          </Card>
          {mood !== null && (
            <Button label="Remove mood" variant="text" isCompact onPress={() => selectMood(null)} />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { paddingLeft: 9 },
  card: { padding: 8 },
});
