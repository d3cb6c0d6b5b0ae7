import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { Footer } from './Footer';

/** Back and Next for a step-by-step flow. Back is hidden without `onBack`. */
export function StepFooter({ nextLabel = 'Next', isNextDisabled, onBack, onNext }) {
  return (
    <Footer isRow>
      {onBack && <Button label="Back" variant="surface" onPress={onBack} />}
      <Button
        label={nextLabel}
        trailingIcon={ArrowRight}
        disabled={isNextDisabled}
        onPress={onNext}
        style={styles.next}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  next: { flex: 1, paddingHorizontal: 8 },
});
