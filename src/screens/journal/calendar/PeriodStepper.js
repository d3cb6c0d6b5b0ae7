import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';
import { MAX_CHROME_FONT_SCALE } from '../../../theme/typography';

/** `label` between two arrows that call `onStep` with -1 or 1. `unit` is 'month' or 'year'. */
export function PeriodStepper({ unit, label, hasNext, onStep, onPressLabel }) {
  const labelText = (
    <Text
      variant="heading"
      align="center"
      aria-live="polite"
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      style={styles.label}
    >
      {label}
    </Text>
  );
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${unit}`}
        color="text"
        onPress={() => onStep(-1)}
      />
      {onPressLabel ? (
        <Touchable
          aria-label={`${label}, choose month and year`}
          onPress={onPressLabel}
          style={styles.labelButton}
        >
          {labelText}
          <Icon icon={ChevronDown} size={16} color="blue" />
        </Touchable>
      ) : (
        labelText
      )}
      <IconButton
        icon={ChevronRight}
        label={`Next ${unit}`}
        color="text"
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  labelButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  label: { flexShrink: 1 },
});
