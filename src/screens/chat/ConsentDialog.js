import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '../../components/Dialog';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/layout';

const DISCLOSURES = [
  { icon: Send, text: 'Your last 20 chat messages go to an AI provider, to write each reply.' },
  { icon: Lock, text: 'Your journal is never sent.' },
  { icon: Info, text: 'AI can get things wrong, and it may not suit everyone under 18.' },
];

export function ConsentDialog({ onAgree, onDecline }) {
  return (
    <Dialog
      icon={MessageCircle}
      accent="violet"
      title="Before you send"
      onClose={onDecline}
      actions={[
        { label: 'Agree and send', onPress: onAgree },
        { label: 'Not now', variant: 'text', onPress: onDecline },
      ]}
    >
      <View style={styles.disclosures}>
        {DISCLOSURES.map(({ icon, text }) => (
          <View key={text} style={styles.disclosure}>
            <Icon icon={icon} color="violet" />
            <Text style={styles.text}>{text}</Text>
          </View>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  disclosures: { alignSelf: 'stretch', gap: SPACING.gap, marginVertical: 4 },
  disclosure: { flexDirection: 'row', gap: SPACING.gap },
  text: { flex: 1 },
});
