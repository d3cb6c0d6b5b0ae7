import { Text as NativeText } from 'react-native';

import { Text } from '../../../components/Text';
import { splitByMatches } from '../../../domain/textHighlight';
import { useTheme } from '../../../theme/ThemeProvider';

/** Shows the short `text` with each of the folded `terms` marked. */
export function HighlightedText({ text, terms, ...props }) {
  const { colors } = useTheme();
  const matchStyle = { color: colors.text, backgroundColor: colors.highlight };

  function renderSegment(segment, index) {
    if (!segment.isMatch) return segment.text;
    return (
      <NativeText key={index} style={matchStyle}>
        {segment.text}
      </NativeText>
    );
  }

  return (
    <Text {...props}>
      {terms.length > 0 ? splitByMatches(text, terms).map(renderSegment) : text}
    </Text>
  );
}
