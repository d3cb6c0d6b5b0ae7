import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { MAX_CHROME_FONT_SCALE } from '../theme/typography';
import { BackButton } from './BackButton';
import { HelpButton } from './HelpButton';
import { HorizontalGradient } from './HorizontalGradient';
import { Text } from './Text';
import { TopBar } from './TopBar';

/** The element that every `Screen` shows below its header. */
export const ScreenNoticeContext = createContext(null);

/**
 * A browsing screen: the gradient header, with Crisis Help and `actions`, above `children`.
 * A tab screen (`isTab`) has no back button. `gradient` replaces the header's colours.
 */
export function Screen({ title, isTab = false, actions, gradient, children }) {
  const { colors } = useTheme();
  const notice = useContext(ScreenNoticeContext);
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <HorizontalGradient colors={gradient ?? colors.headerGradient}>
        <TopBar>
          {!isTab && <BackButton />}
          {title ? (
            <Text
              role="heading"
              variant="title"
              color="onHeader"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              style={[styles.title, isTab && styles.tabTitle]}
            >
              {title}
            </Text>
          ) : (
            !isTab && <View style={styles.title} />
          )}
          <HelpButton variant={isTab ? 'pill' : 'header'} />
          {actions}
        </TopBar>
      </HorizontalGradient>
      {notice}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  title: { flexGrow: 1, flexShrink: 1, marginLeft: 4 },
  tabTitle: { flexShrink: 0 },
});
