import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Wind from 'lucide-react-native/icons/wind';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '../../components/BackButton';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { HeaderPill } from '../../components/HeaderPill';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { EVEN_BREATHING_ID, getContentItem } from '../../data/content';
import { CRISIS_REGION_OPTIONS } from '../../domain/crisisLines';
import { useCrisisRegion } from '../../hooks/useCrisisRegion';
import { useOpenContent } from '../../hooks/useOpenContent';
import { useTheme } from '../../theme/ThemeProvider';
import { CrisisCard } from './CrisisCard';
import { CrisisLines } from './CrisisLines';

export function CrisisHelpScreen() {
  const { colors } = useTheme();
  const openContent = useOpenContent();
  const [region, setRegionCode] = useCrisisRegion();
  const [isPickingRegion, setIsPickingRegion] = useState(false);
  return (
    <View style={[styles.screen, { backgroundColor: colors.crisisBackground }]}>
      <TopBar>
        <BackButton isClose />
        <HeaderPill
          label={region.name}
          aria-label={`Region: ${region.name}`}
          trailingIcon={ChevronDown}
          onPress={() => setIsPickingRegion(true)}
        />
      </TopBar>
      <ScrollBody>
        <Text role="heading" variant="display" color="onCrisis">
          You don’t have to get through this alone
        </Text>
        <Text color="onCrisisSecondary" style={styles.message}>
          If you might hurt yourself or you’re in danger, contact your local emergency services or a
          crisis line now.
        </Text>
        <CrisisLines region={region} />
        <CrisisCard
          icon={Wind}
          title="Breathe while you wait"
          caption="One minute, no breath holding"
          onPress={() => openContent(getContentItem(EVEN_BREATHING_ID))}
        />
        <Text variant="caption" color="onCrisisSecondary" align="center" style={styles.note}>
          Tarn isn’t therapy or an emergency service.
        </Text>
      </ScrollBody>
      {isPickingRegion && (
        <ChoiceSheet
          title="Where are you?"
          options={CRISIS_REGION_OPTIONS}
          value={region.code}
          onChange={setRegionCode}
          onClose={() => setIsPickingRegion(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  message: { marginBottom: 6 },
  note: { marginTop: 4 },
});
