import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { HeaderPill } from '../../components/HeaderPill';
import { HelpButton } from '../../components/HelpButton';
import { StepFooter } from '../../components/StepFooter';
import { TopBar } from '../../components/TopBar';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSetting } from '../../hooks/useSetting';
import { useTheme } from '../../theme/ThemeProvider';
import { IntroductionPage } from './IntroductionPage';
import { PAGES } from './pages';

function PageIndicator({ pageIndex }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${pageIndex + 1} of ${PAGES.length}`}
      style={styles.dots}
    >
      {PAGES.map(({ title }, index) => (
        <View
          key={title}
          style={[
            styles.dot,
            { backgroundColor: colors.primary },
            index === pageIndex && styles.currentDot,
          ]}
        />
      ))}
    </View>
  );
}

export function IntroductionScreen() {
  const [, setHasSeenIntroduction] = useSetting('hasSeenIntroduction');
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef(null);
  const [pageIndex, setPageIndex] = useState(0);
  const [topBarLayout, setTopBarLayout] = useState({ width: 0, height: 0 });
  const pageWidth = topBarLayout.width;
  const isLastPage = pageIndex === PAGES.length - 1;
  const finishIntroduction = () => setHasSeenIntroduction(true);
  useAnnouncement(PAGES[pageIndex].title);

  useEffect(() => {
    pagerRef.current.scrollTo({ x: pageIndex * pageWidth, animated: !isMotionReduced });
  }, [pageIndex, pageWidth, isMotionReduced]);

  function selectSwipedPage({ nativeEvent }) {
    setPageIndex(Math.round(nativeEvent.contentOffset.x / nativeEvent.layoutMeasurement.width));
  }

  return (
    <View style={styles.screen}>
      <View
        onLayout={({ nativeEvent }) => setTopBarLayout(nativeEvent.layout)}
        style={styles.topBar}
      >
        <TopBar>
          <HelpButton variant="pill" />
          <HeaderPill label="Skip" onPress={finishIntroduction} />
        </TopBar>
      </View>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        tabIndex={0}
        onMomentumScrollEnd={selectSwipedPage}
        style={{ backgroundColor: colors.headerGradient[0] }}
      >
        {PAGES.map((page, index) => (
          <IntroductionPage
            key={page.title}
            page={page}
            width={pageWidth}
            topBarHeight={topBarLayout.height}
            isCurrent={index === pageIndex}
          />
        ))}
      </ScrollView>
      <PageIndicator pageIndex={pageIndex} />
      <DoubleTapGuard stepIndex={pageIndex}>
        <StepFooter
          nextLabel={isLastPage ? 'Start' : 'Next'}
          onBack={pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : undefined}
          onNext={isLastPage ? finishIntroduction : () => setPageIndex(pageIndex + 1)}
        />
      </DoubleTapGuard>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  topBar: { position: 'absolute', zIndex: 1, top: 0, right: 0, left: 0 },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingTop: 10 },
  dot: { width: 8, height: 8, borderRadius: 4, opacity: 0.3 },
  currentDot: { width: 24, opacity: 1 },
});
