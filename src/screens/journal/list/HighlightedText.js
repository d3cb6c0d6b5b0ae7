import { Text } from '../../../components/Text';
import { splitByMatches } from '../../../domain/textHighlight';
import { useTheme } from '../../../theme/ThemeProvider';

/** Shows the short `text` with each of the folded `terms` marked. */
export function HighlightedText({ text, terms, variant, ...props }) {
  const { colors } = useTheme();

  function renderSegment(segment, index) {
    if (!segment.isMatch) return segment.text;
    return (
      <Text key={index} variant={variant} style={{ backgroundColor: colors.highlight }}>
        {segment.text}
      </Text>
    );
  }

  return (
    <Text variant={variant} {...props}>
      {terms.length > 0 ? splitByMatches(text, terms).map(renderSegment) : text}
    </Text>
  );
}
