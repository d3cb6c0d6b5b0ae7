import ArrowRight from 'lucide-react-native/icons/arrow-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmProvider';
import { Footer } from '../../components/Footer';
import { Hero } from '../../components/Hero';
import { TopicLandscape } from '../../components/illustrations/TopicLandscape';
import { getTopicSky } from '../../components/illustrations/topicPalettes';
import { MenuButton } from '../../components/MenuButton';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { getContentItem } from '../../data/content';
import { formatXpeditionCaption } from '../../domain/xpeditions';
import { useOpenContent } from '../../hooks/useOpenContent';
import { useStores } from '../../hooks/useStores';
import { useTheme } from '../../theme/ThemeProvider';
import { ProgressCard } from './ProgressCard';
import { StepRow } from './StepRow';

const RESTART_CONFIRMATION = {
  icon: RotateCcw,
  title: 'Restart this Xpedition?',
  message: 'Your ticks will be cleared. Anything you wrote stays in your Journal.',
  confirmLabel: 'Restart',
  cancelLabel: 'Keep my progress',
  isDestructive: true,
};

export function XpeditionSteps({ xpedition, progress }) {
  const { isDark } = useTheme();
  const { xpeditions } = useStores();
  const confirm = useConfirm();
  const openContent = useOpenContent();
  const { id: xpeditionId, title, topic, itemIds } = xpedition;
  const { doneItemIds, nextItemId, isStarted } = progress;
  const sky = getTopicSky(topic, isDark);

  function openItem(itemId) {
    openContent(getContentItem(itemId), { xpeditionId });
  }

  function openNextItem() {
    xpeditions.start(xpeditionId);
    openItem(nextItemId);
  }

  async function confirmRestart() {
    if (await confirm(RESTART_CONFIRMATION)) xpeditions.restart(xpeditionId);
  }

  const restartAction = { label: 'Restart', icon: RotateCcw, onPress: confirmRestart };
  return (
    <Screen
      gradient={sky}
      actions={isStarted && nextItemId && <MenuButton title={title} items={[restartAction]} />}
    >
      <ScrollBody isAboveBar>
        <Hero
          eyebrow={formatXpeditionCaption(xpedition)}
          title={title}
          gradient={sky}
          landscape={<TopicLandscape topic={topic} />}
        />
        <ProgressCard xpedition={xpedition} progress={progress} />
        {itemIds.map((itemId) => (
          <StepRow
            key={itemId}
            item={getContentItem(itemId)}
            isDone={doneItemIds.includes(itemId)}
            isNext={isStarted && itemId === nextItemId}
            onPress={() => openItem(itemId)}
          />
        ))}
      </ScrollBody>
      <Footer>
        {nextItemId ? (
          <Button
            label={isStarted ? 'Continue' : 'Start'}
            trailingIcon={ArrowRight}
            onPress={openNextItem}
          />
        ) : (
          <Button {...restartAction} variant="secondary" />
        )}
      </Footer>
    </Screen>
  );
}
