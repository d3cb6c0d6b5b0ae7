import { useNavigation } from '@react-navigation/native';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import { StyleSheet } from 'react-native';

import { LinkButton } from '../../components/LinkButton';
import { RowCard } from '../../components/RowCard';
import { XpeditionRow } from '../../components/XpeditionRow';
import { listInProgress } from '../../domain/xpeditionProgress';
import { useOpenContent } from '../../hooks/useOpenContent';
import { useXpeditionProgress } from '../../hooks/useXpeditionProgress';
import { ROUTES } from '../../navigation/routes';

const MAX_ROW_COUNT = 2;

export function XpeditionSection() {
  const navigation = useNavigation();
  const openContent = useOpenContent();
  const { status, records } = useXpeditionProgress();
  const inProgress = listInProgress(records);
  const hiddenCount = inProgress.length - MAX_ROW_COUNT;
  const openList = () => navigation.navigate(ROUTES.xpeditions);

  // After a failed read, the notice below the header reports the error and offers a retry.
  if (status !== 'ready') return null;
  if (inProgress.length === 0) {
    return (
      <RowCard
        icon={MountainSnow}
        title="Find an Xpedition"
        caption="Exams, sleep, loneliness and more, one small step at a time"
        onPress={openList}
      />
    );
  }
  return (
    <>
      {inProgress.slice(0, MAX_ROW_COUNT).map(({ xpedition, progress }) => (
        <XpeditionRow
          key={xpedition.id}
          xpedition={xpedition}
          progress={progress}
          onPress={() => openContent(xpedition)}
        />
      ))}
      {hiddenCount > 0 && (
        <LinkButton
          label={`See ${hiddenCount} more in progress`}
          onPress={openList}
          style={styles.link}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'center', marginVertical: -8 },
});
