import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Signpost from 'lucide-react-native/icons/signpost';
import Wind from 'lucide-react-native/icons/wind';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { RowCard } from '../../components/RowCard';
import { Text } from '../../components/Text';
import { EVEN_BREATHING_ID, getContentItem } from '../../data/content';
import { useOpenContent } from '../../hooks/useOpenContent';
import { ROUTES } from '../../navigation/routes';
import { SPACING } from '../../theme/layout';

function Tile({ icon, accent, label, onPress }) {
  return (
    <Card aria-label={label} onPress={onPress} style={styles.tile}>
      <IconBadge icon={icon} accent={accent} size={38} />
      <Text variant="label">{label}</Text>
    </Card>
  );
}

export function Shortcuts() {
  const navigation = useNavigation();
  const openContent = useOpenContent();
  return (
    <>
      <View style={styles.row}>
        <Tile
          icon={NotebookPen}
          accent="blue"
          label="Journal"
          onPress={() => navigation.navigate(ROUTES.journal)}
        />
        <Tile
          icon={Wind}
          accent="teal"
          label="Breathe"
          onPress={() => openContent(getContentItem(EVEN_BREATHING_ID))}
        />
        <Tile
          icon={MessageCircle}
          accent="violet"
          label="Chat"
          onPress={() => navigation.navigate(ROUTES.chat)}
        />
      </View>
      <RowCard
        icon={Signpost}
        accent="orange"
        title="Not sure where to start?"
        caption="Answer a few questions"
        onPress={() => navigation.navigate(ROUTES.interview)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  tile: { flexGrow: 1, minWidth: '29%', gap: 10, padding: 14, paddingRight: 8 },
});
