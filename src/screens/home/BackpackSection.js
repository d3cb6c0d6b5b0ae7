import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { getToolAppearance } from '../../components/contentAppearance';
import { IconBadge } from '../../components/IconBadge';
import { SpotIllustration } from '../../components/illustrations/SpotIllustration';
import { LinkButton } from '../../components/LinkButton';
import { LoadingState } from '../../components/LoadStates';
import { Notice } from '../../components/Notice';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useBackpackTools } from '../../hooks/useSavedTools';
import { ROUTES } from '../../navigation/routes';
import { SPACING } from '../../theme/layout';
import { MAX_CHROME_FONT_SCALE } from '../../theme/typography';

const TILE_COUNT = 4;

function ToolTile({ tool }) {
  const navigation = useNavigation();
  const { icon, accent } = getToolAppearance(tool);
  return (
    <Touchable
      aria-label={tool.title}
      onPress={() => navigation.navigate(ROUTES.toolDetail, { toolId: tool.id })}
      style={styles.tile}
    >
      <IconBadge icon={icon} accent={accent} size={52} />
      <Text
        variant="tileCaption"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.tileCaption}
      >
        {tool.title}
      </Text>
    </Touchable>
  );
}

function EmptyBackpackCard() {
  const navigation = useNavigation();
  return (
    <Card style={styles.emptyCard}>
      <SpotIllustration name="backpack" size={76} />
      <View style={styles.emptyTexts}>
        <Text variant="control">Add tools you like with the ♡ button.</Text>
        <LinkButton
          label="Browse tools"
          onPress={() => navigation.navigate(ROUTES.toolkit)}
          style={styles.emptyLink}
        />
      </View>
    </Card>
  );
}

function BackpackTiles() {
  const { tools, isLoading, hasLoadError, reload } = useBackpackTools(TILE_COUNT);
  if (isLoading) return <LoadingState label="Loading your Backpack" />;
  if (tools.length === 0 && !hasLoadError) return <EmptyBackpackCard />;
  return (
    <>
      {tools.length > 0 && (
        <View style={styles.tiles}>
          {tools.map((tool) => (
            <ToolTile key={tool.id} tool={tool} />
          ))}
        </View>
      )}
      {hasLoadError && (
        <Notice
          icon={TriangleAlert}
          accent="orange"
          message="Some of your tools couldn’t be loaded."
          actions={[{ label: 'Reload tools', onPress: reload }]}
        />
      )}
    </>
  );
}

export function BackpackSection() {
  const navigation = useNavigation();
  const seeAllLink = (
    <LinkButton
      label="See all"
      aria-label="See all Backpack tools"
      onPress={() => navigation.navigate(ROUTES.backpack)}
    />
  );
  return (
    <>
      <SectionHeading title="Your Backpack" action={seeAllLink} />
      <BackpackTiles />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', marginHorizontal: -8 },
  tile: { width: `${100 / TILE_COUNT}%`, alignItems: 'center', gap: 6, paddingHorizontal: 2 },
  tileCaption: { maxWidth: '100%' },
  emptyCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card },
  emptyTexts: { flex: 1, alignItems: 'flex-start' },
  emptyLink: { marginTop: -4, marginBottom: -12 },
});
