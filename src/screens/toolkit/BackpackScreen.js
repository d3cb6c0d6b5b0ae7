import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../components/FloatingButton';
import { SpotIllustration } from '../../components/illustrations/SpotIllustration';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { BACKPACK_LIMIT, reorderBackpack } from '../../domain/toolkit';
import { useBackpackTools } from '../../hooks/useSavedTools';
import { useStores } from '../../hooks/useStores';
import { ROUTES } from '../../navigation/routes';
import { SPACING } from '../../theme/layout';
import { SortableToolList } from './SortableToolList';
import { useToolActions } from './useToolActions';

function BackpackSummary({ toolCount }) {
  return (
    <Card style={styles.summary}>
      <SpotIllustration name="backpack" size={64} />
      <View style={styles.summaryTexts}>
        <Text variant="heading">{`${toolCount} of ${BACKPACK_LIMIT} tools`}</Text>
        <Text variant="caption" color="textSecondary">
          {toolCount < BACKPACK_LIMIT
            ? 'The first four wait for you on Home.'
            : 'All packed. Remove one to make room for another.'}
        </Text>
      </View>
    </Card>
  );
}

export function BackpackScreen({ navigation }) {
  const { toolkit } = useStores();
  const { removeBackpackTool } = useToolActions();
  const list = useBackpackTools();
  const toolCount = list.tools.length;
  const canAddMore = toolCount > 0 && toolCount < BACKPACK_LIMIT;
  const openCatalogue = () => navigation.navigate(ROUTES.toolkit);

  const emptyState = (
    <EmptyState
      illustration="backpack"
      title="Your Backpack is empty"
      message="Add tools you like with the ♡ button."
    >
      <Button label="Browse tools" onPress={openCatalogue} />
    </EmptyState>
  );

  return (
    <Screen title="Backpack">
      <SortableToolList
        list={list}
        header={toolCount > 0 && <BackpackSummary toolCount={toolCount} />}
        emptyState={emptyState}
        extraBottomPadding={canAddMore ? FLOATING_BUTTON_CLEARANCE : 0}
        onReorder={(ids) => toolkit.update((value) => reorderBackpack(value, ids))}
        onRemove={removeBackpackTool}
      />
      {canAddMore && <FloatingButton icon={Plus} label="Add tools" onPress={openCatalogue} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card },
  summaryTexts: { flex: 1, gap: 2 },
});
