import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ContentRow } from '../../../components/ContentRow';
import { RowCard } from '../../../components/RowCard';
import { Text } from '../../../components/Text';
import { getContentItem } from '../../../data/content';
import { useIsRestricted } from '../../../hooks/useIsRestricted';
import { useOpenContent } from '../../../hooks/useOpenContent';
import { useOpenCrisisHelp } from './useOpenCrisisHelp';

const GROUNDING_TOOL = getContentItem('tool-five-senses');
const MESSAGE = 'Breathing doesn’t always help, and that’s not your fault. Something else might.';

/** Follows the lowest rating. A restricted session offers only Crisis Help. */
export function SupportOffer() {
  const isRestricted = useIsRestricted();
  const openContent = useOpenContent();
  const openCrisisHelp = useOpenCrisisHelp();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(MESSAGE);
  }, []);

  return (
    <>
      <Text align="center">{MESSAGE}</Text>
      {!isRestricted && (
        <ContentRow item={GROUNDING_TOOL} onPress={() => openContent(GROUNDING_TOOL)} />
      )}
      <RowCard
        icon={LifeBuoy}
        accent="orange"
        title="Crisis Help"
        caption="Talk to someone now"
        onPress={openCrisisHelp}
      />
    </>
  );
}
