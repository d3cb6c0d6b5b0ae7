import { StyleSheet, View } from 'react-native';

import { Hero } from '../../components/Hero';
import { HorizontalGradient } from '../../components/HorizontalGradient';
import { Landscape } from '../../components/illustrations/Landscape';
import { TopicLandscape } from '../../components/illustrations/TopicLandscape';
import { getTopicSky } from '../../components/illustrations/topicPalettes';
import { GroupRow, RowGroup } from '../../components/RowGroup';
import { ScrollBody } from '../../components/ScrollBody';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useTheme } from '../../theme/ThemeProvider';

/** `page` is an item of `PAGES`. Its sky extends `topBarHeight` upwards, behind the top bar. */
export function IntroductionPage({ page, width, topBarHeight, isCurrent }) {
  const { topic, title, subtitle, rows } = page;
  const { colors, isDark } = useTheme();
  const landscapeHeight = useIsShortWindow() ? 110 : 270;
  const gradient = topic ? getTopicSky(topic, isDark) : colors.headerGradient;
  const landscape = topic ? (
    <TopicLandscape topic={topic} height={landscapeHeight} style={styles.landscape} />
  ) : (
    <Landscape timeOfDay="morning" height={landscapeHeight} style={styles.landscape} />
  );
  return (
    <View
      aria-hidden={!isCurrent}
      style={{ width, height: '100%', backgroundColor: colors.background }}
    >
      <HorizontalGradient colors={gradient} style={{ height: topBarHeight }} />
      <ScrollBody isAboveBar contentContainerStyle={styles.body}>
        <Hero
          title={title}
          subtitle={subtitle}
          gradient={gradient}
          landscape={landscape}
          style={styles.hero}
        />
        <RowGroup>
          {rows.map((row) => (
            <GroupRow key={row.label} accessible {...row} />
          ))}
        </RowGroup>
      </ScrollBody>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { paddingBottom: 8 },
  hero: { flexGrow: 1, justifyContent: 'space-between' },
  // Keeps the sun and stars clear of a subtitle that spans the full width.
  landscape: { marginTop: 24 },
});
