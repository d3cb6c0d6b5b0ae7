import { StyleSheet } from 'react-native';

import { getContentAppearance } from '../../components/contentAppearance';
import { ContentRow } from '../../components/ContentRow';
import { DoneMark } from '../../components/DoneMark';
import { useTheme } from '../../theme/ThemeProvider';

export function StepRow({ item, isDone, isNext, onPress }) {
  const { colors } = useTheme();
  const appearance = getContentAppearance(item);
  const caption = isNext ? `${appearance.caption} · Up next` : appearance.caption;
  return (
    <ContentRow
      item={item}
      caption={caption}
      aria-label={`${item.title}, ${caption}${isDone ? ', Done' : ''}`}
      trailing={isDone ? <DoneMark /> : undefined}
      onPress={onPress}
      style={isNext && [styles.nextRow, { borderColor: colors.primary }]}
    />
  );
}

const styles = StyleSheet.create({
  // The padding is reduced by the border width, so that the content aligns with the other rows.
  nextRow: { borderWidth: 2, padding: 12 },
});
