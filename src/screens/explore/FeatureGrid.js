import { useNavigation } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Palette from 'lucide-react-native/icons/palette';
import Sprout from 'lucide-react-native/icons/sprout';
import Wind from 'lucide-react-native/icons/wind';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card';
import { HorizontalGradient } from '../../components/HorizontalGradient';
import { IconBadge } from '../../components/IconBadge';
import { Landscape } from '../../components/illustrations/Landscape';
import { RowCard } from '../../components/RowCard';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ROUTES } from '../../navigation/routes';
import { RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';

const MIN_TILE_WIDTH = 130;

const TILES = [
  {
    route: ROUTES.journal,
    icon: NotebookPen,
    accent: 'blue',
    title: 'Journal',
    caption: 'Write it out',
  },
  {
    route: ROUTES.breathingRoom,
    icon: Wind,
    accent: 'teal',
    title: 'Breathing Room',
    caption: 'Slow things down',
  },
  {
    route: ROUTES.skills,
    icon: Sprout,
    accent: 'green',
    title: 'Skills Studio',
    caption: 'Learn what helps',
  },
  {
    route: ROUTES.toolkit,
    icon: HeartHandshake,
    accent: 'pink',
    title: 'Self-Care Toolkit',
    caption: 'Quick ways to cope',
  },
];

function XpeditionsBanner({ onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable aria-label="Xpeditions, One challenge, step by step" onPress={onPress}>
      <HorizontalGradient colors={colors.headerGradient} style={styles.banner}>
        <View style={styles.bannerTexts}>
          <Text variant="title" color="onHeader">
            Xpeditions
          </Text>
          <Text color="onHeader">One challenge, step by step</Text>
        </View>
        <Landscape timeOfDay="afternoon" height={100} style={styles.bannerLandscape} />
      </HorizontalGradient>
    </Touchable>
  );
}

function FeatureTile({ icon, accent, title, caption, onPress }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      aria-label={`${title}, ${caption}`}
      onPress={onPress}
      style={[styles.tile, { minWidth: Math.min(MIN_TILE_WIDTH * fontScale, 280) }]}
    >
      <View style={styles.cornerFrame}>
        <View style={[styles.cornerCircle, { backgroundColor: colors[`${accent}Tint`] }]} />
      </View>
      <IconBadge icon={icon} accent={accent} />
      <Text variant="label" style={styles.tileTitle}>
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </Card>
  );
}

export function FeatureGrid() {
  const navigation = useNavigation();
  return (
    <>
      <XpeditionsBanner onPress={() => navigation.navigate(ROUTES.xpeditions)} />
      <View style={styles.grid}>
        {TILES.map(({ route, ...tile }) => (
          <FeatureTile key={route} {...tile} onPress={() => navigation.navigate(route)} />
        ))}
      </View>
      <RowCard
        icon={Palette}
        accent="orange"
        title="Sketchbook"
        caption="Draw how it feels"
        onPress={() => navigation.navigate(ROUTES.sketchbook)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADII.card, overflow: 'hidden' },
  bannerTexts: { zIndex: 1, gap: 2, padding: SPACING.card, paddingBottom: 0 },
  bannerLandscape: { marginTop: -12 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  tile: { flexGrow: 1, flexBasis: '40%', gap: 2, paddingRight: 10 },
  // The frame clips the circle, because clipping the card itself would remove its shadow on iOS.
  cornerFrame: { position: 'absolute', inset: 0, borderRadius: RADII.card, overflow: 'hidden' },
  cornerCircle: {
    position: 'absolute',
    top: -24,
    right: -24,
    width: 92,
    height: 92,
    borderRadius: 46,
    opacity: 0.7,
  },
  tileTitle: { marginTop: 14 },
});
