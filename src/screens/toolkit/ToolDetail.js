import { useNavigation } from '@react-navigation/native';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { getToolAppearance } from '../../components/contentAppearance';
import { Footer } from '../../components/Footer';
import { Hero } from '../../components/Hero';
import { TopicLandscape } from '../../components/illustrations/TopicLandscape';
import { getTopicSky } from '../../components/illustrations/topicPalettes';
import { MenuButton } from '../../components/MenuButton';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useToast } from '../../components/ToastProvider';
import { isCustomTool } from '../../domain/tools';
import { useGoBack } from '../../hooks/useGoBack';
import { useToolkit } from '../../hooks/useSavedTools';
import { useStores } from '../../hooks/useStores';
import { useXpeditionItem } from '../../hooks/useXpeditionItem';
import { ROUTES } from '../../navigation/routes';
import { useTheme } from '../../theme/ThemeProvider';
import { HeartButton } from './HeartButton';
import { BundledToolSteps, CustomToolSteps } from './ToolSteps';
import { ToolTimer } from './ToolTimer';
import { ToolUsage } from './ToolUsage';
import { useToolActions } from './useToolActions';

const CUSTOM_TOOL_LANDSCAPE = 'bestSelf';

function ToolMenu({ tool }) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { addToolkitTool, removeToolkitTool, deleteCustomTool } = useToolActions();
  const isInToolkit = useToolkit().value.toolIds.includes(tool.id);

  async function deleteAndClose() {
    if (await deleteCustomTool(tool)) goBack();
  }

  function getItems() {
    if (isCustomTool(tool)) {
      const openForm = () => navigation.navigate(ROUTES.customTool, { toolId: tool.id });
      return [
        { icon: Pencil, label: 'Edit tool', onPress: openForm },
        { icon: Trash, label: 'Delete tool', isDestructive: true, onPress: deleteAndClose },
      ];
    }
    return isInToolkit
      ? [{ icon: Minus, label: 'Remove from My toolkit', onPress: () => removeToolkitTool(tool) }]
      : [{ icon: Plus, label: 'Add to My toolkit', onPress: () => addToolkitTool(tool) }];
  }

  return <MenuButton title="This tool" items={getItems()} />;
}

function DoneButton({ toolId }) {
  const navigation = useNavigation();
  const { toolUses } = useStores();
  const { isInXpedition, markItemDone } = useXpeditionItem(toolId);
  const showToast = useToast();

  function finishTool() {
    // The second press of a double tap arrives while the screen is closing.
    if (!navigation.isFocused()) return;
    toolUses.append({ toolId });
    markItemDone();
    navigation.goBack();
    if (!isInXpedition) showToast({ message: 'Well done for taking that time.' });
  }

  return <Button label="Done" onPress={finishTool} style={styles.doneButton} />;
}

export function ToolDetail({ tool }) {
  const { isDark } = useTheme();
  const { caption } = getToolAppearance(tool);
  const isCustom = isCustomTool(tool);
  const topic = isCustom ? CUSTOM_TOOL_LANDSCAPE : tool.topics[0];
  const gradient = getTopicSky(topic, isDark);
  const actions = (
    <>
      <HeartButton tool={tool} variant="header" />
      <ToolMenu tool={tool} />
    </>
  );
  return (
    <Screen gradient={gradient} actions={actions}>
      <ScrollBody isAboveBar>
        <Hero
          eyebrow={caption}
          title={tool.title}
          gradient={gradient}
          landscape={<TopicLandscape topic={topic} height={88} />}
        />
        {isCustom ? <CustomToolSteps tool={tool} /> : <BundledToolSteps tool={tool} />}
        <ToolUsage toolId={tool.id} />
      </ScrollBody>
      <Footer>
        <View style={styles.controls}>
          {tool.durationSec ? <ToolTimer durationSec={tool.durationSec} /> : null}
          <DoneButton toolId={tool.id} />
        </View>
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // One row, which stays below a toast. It wraps only for large text on a narrow screen.
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  doneButton: { flexGrow: 1 },
});
