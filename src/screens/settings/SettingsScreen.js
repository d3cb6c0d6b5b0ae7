import MessageCircle from 'lucide-react-native/icons/message-circle';

import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useSetting } from '../../hooks/useSetting';
import { BackupGroup } from './BackupGroup';
import { SwitchRow } from './SwitchRow';

export function SettingsScreen() {
  const [chatEnabled, setChatEnabled] = useSetting('chatEnabled');
  return (
    <Screen title="Settings">
      <ScrollBody>
        <RowGroup>
          <SwitchRow
            icon={MessageCircle}
            accent="violet"
            label="Chat"
            value={chatEnabled}
            onChange={setChatEnabled}
          />
        </RowGroup>
        <BackupGroup />
      </ScrollBody>
    </Screen>
  );
}
