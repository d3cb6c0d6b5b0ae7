import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Eraser from 'lucide-react-native/icons/eraser';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { useGoBack } from '../../../hooks/useGoBack';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeProvider';
import { Swatch } from './BrushPanel';

/** Shows the current brush, and opens the `BrushPanel` where the screen is too short for it. */
export function BrushButton({ brush, isExpanded, onPress }) {
  const { colors } = useTheme();
  const toolName = brush.isEraser ? 'eraser' : `${brush.ink.name} pen`;
  return (
    <Touchable
      aria-label={`Drawing tools: ${brush.size.name} ${toolName}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.brushButton, { backgroundColor: colors.surface }]}
    >
      {brush.isEraser ? <Icon icon={Eraser} size={24} /> : <Swatch color={brush.ink.color} />}
      <Icon icon={isExpanded ? ChevronDown : ChevronUp} size={18} color="textSecondary" />
    </Touchable>
  );
}

/** Undo, redo, `children` and Save. Save leaves the screen, which writes any unsaved change. */
export function ActionBar({ draft, isExporting, children }) {
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + 10 }]}>
      <IconButton
        icon={Undo2}
        label="Undo"
        variant="surface"
        disabled={isExporting || !draft.canUndo}
        onPress={draft.undo}
      />
      <IconButton
        icon={Redo2}
        label="Redo"
        variant="surface"
        disabled={isExporting || !draft.canRedo}
        onPress={draft.redo}
      />
      {children}
      <Button label="Save" isCompact disabled={isExporting} onPress={goBack} style={styles.save} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SPACING.card,
    paddingTop: 10,
  },
  brushButton: {
    width: 72,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADII.full,
  },
  save: { minWidth: 88, marginLeft: 'auto' },
});
