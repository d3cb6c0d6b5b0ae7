import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ExerciseScreen } from '../../components/ExerciseScreen';
import { ScrollBody } from '../../components/ScrollBody';
import { StepFooter } from '../../components/StepFooter';
import { useSetting } from '../../hooks/useSetting';
import { useTheme } from '../../theme/ThemeProvider';

const PAGES = [
  {
    illustration: 'welcome',
    title: 'Welcome to Tarn',
    message:
      'A quiet place to write things down, slow your breathing and learn what helps. It’s free, and there’s no account.',
  },
  {
    illustration: 'privacy',
    title: 'Your words stay with you',
    message:
      'What you write and draw stays on this phone. Only Chat uses the internet, and it asks you first.',
  },
  {
    illustration: 'support',
    title: 'Tarn isn’t therapy',
    message:
      'It can’t replace a doctor or counsellor. If things feel urgent, the lifebuoy at the top of every screen finds you a person to talk to.',
  },
];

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
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === PAGES.length - 1;
  const finishIntroduction = () => setHasSeenIntroduction(true);
  return (
    <ExerciseScreen
      leading={<Button label="Skip" variant="surface" isCompact onPress={finishIntroduction} />}
    >
      <ScrollBody isAboveBar key={pageIndex}>
        <EmptyState {...PAGES[pageIndex]} />
      </ScrollBody>
      <PageIndicator pageIndex={pageIndex} />
      <StepFooter
        nextLabel={isLastPage ? 'Get started' : 'Next'}
        onBack={pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : undefined}
        onNext={isLastPage ? finishIntroduction : () => setPageIndex(pageIndex + 1)}
      />
    </ExerciseScreen>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingVertical: 8 },
  dot: { width: 8, height: 8, borderRadius: 4, opacity: 0.3 },
  currentDot: { width: 24, opacity: 1 },
});
