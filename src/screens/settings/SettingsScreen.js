import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Vibrate from 'lucide-react-native/icons/vibrate';

import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeading } from '../../components/SectionHeading';
import { CRISIS_REGION_OPTIONS } from '../../domain/crisisLines';
import { useCrisisRegion } from '../../hooks/useCrisisRegion';
import { useSetting } from '../../hooks/useSetting';
import { ROUTES } from '../../navigation/routes';
import { BackupGroup } from './BackupGroup';
import { ChoiceRow } from './ChoiceRow';
import { DeleteAllRow } from './DeleteAllRow';
import { LinkRow } from './LinkRow';
import { LockRow } from './LockRow';
import { ReminderGroup } from './ReminderGroup';
import { SwitchRow } from './SwitchRow';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Same as my phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

function PreferencesGroup() {
  const [appearance, setAppearance] = useSetting('appearance');
  const [hasHaptics, setHasHaptics] = useSetting('haptics');
  const [isChatEnabled, setIsChatEnabled] = useSetting('chatEnabled');
  const [region, setRegionCode] = useCrisisRegion();
  return (
    <>
      <SectionHeading title="Preferences" />
      <RowGroup>
        <ChoiceRow
          icon={SunMoon}
          label="Appearance"
          sheetTitle="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={setAppearance}
        />
        <SwitchRow
          icon={Vibrate}
          accent="teal"
          label="Haptics"
          caption="Soft taps as you breathe"
          value={hasHaptics}
          onValueChange={setHasHaptics}
        />
        <SwitchRow
          icon={MessageCircle}
          accent="violet"
          label="Chat"
          caption="An online AI companion"
          value={isChatEnabled}
          onValueChange={setIsChatEnabled}
        />
        <ChoiceRow
          icon={LifeBuoy}
          accent="pink"
          label="Crisis lines"
          sheetTitle="Where are you?"
          options={CRISIS_REGION_OPTIONS}
          value={region.code}
          onChange={setRegionCode}
        />
      </RowGroup>
    </>
  );
}

export function SettingsScreen({ navigation }) {
  return (
    <Screen title="Settings">
      <ScrollBody>
        <SectionHeading title="Privacy" />
        <RowGroup>
          <LockRow />
          <LinkRow
            icon={ShieldCheck}
            accent="green"
            label="Your privacy"
            caption="What stays here, and what leaves"
            onPress={() => navigation.navigate(ROUTES.privacy)}
          />
        </RowGroup>
        <ReminderGroup />
        <PreferencesGroup />
        <BackupGroup />
        <SectionHeading title="More" />
        <RowGroup>
          <LinkRow
            icon={Info}
            label="About Tarn"
            caption="The ideas behind it, and its limits"
            onPress={() => navigation.navigate(ROUTES.about)}
          />
          <DeleteAllRow />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
