import { StyleSheet, View } from 'react-native';
import Markdown, { hasParents } from 'react-native-markdown-display';

import { Text } from '../../components/Text';
import { RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';
import { FONT_FAMILIES } from '../../theme/typography';

function Quotation({ children }) {
  const { colors } = useTheme();
  return <View style={[styles.quotation, { backgroundColor: colors.blueTint }]}>{children}</View>;
}

function getTextProps(parents) {
  if (hasParents(parents, 'heading2')) return { role: 'heading', variant: 'title' };
  return { variant: hasParents(parents, 'blockquote') ? 'entry' : 'reading' };
}

function createViewRule(style) {
  return function renderView(node, children) {
    return (
      <View key={node.key} style={style}>
        {children}
      </View>
    );
  };
}

function createEmphasisRule(fontFamily) {
  return function renderEmphasis(node, children) {
    return (
      <Text key={node.key} variant="reading" style={{ fontFamily }}>
        {children}
      </Text>
    );
  };
}

const styles = StyleSheet.create({
  body: { gap: 14 },
  list: { gap: 8 },
  listItem: { flexDirection: 'row', gap: 10 },
  listItemContent: { flex: 1 },
  heading: { marginBottom: -6 },
  laterHeading: { marginTop: 12 },
  quotation: { padding: SPACING.card, borderRadius: RADII.badge },
});

// The default rules set `fontWeight` and `fontStyle`, which Android ignores for the theme's fonts.
const RULES = {
  body: createViewRule(styles.body),
  paragraph: createViewRule(),
  bullet_list: createViewRule(styles.list),
  strong: createEmphasisRule(FONT_FAMILIES.bold),
  em: createEmphasisRule(FONT_FAMILIES.serif),
  text: (node) => node.content,
  textgroup: (node, children, parents) => (
    <Text key={node.key} {...getTextProps(parents)}>
      {children}
    </Text>
  ),
  heading2: (node, children) => (
    <View key={node.key} style={[styles.heading, node.index > 0 && styles.laterHeading]}>
      {children}
    </View>
  ),
  blockquote: (node, children) => <Quotation key={node.key}>{children}</Quotation>,
  list_item: (node, children) => (
    <View key={node.key} style={styles.listItem}>
      <Text aria-hidden variant="reading" color="blue">
        •
      </Text>
      <View style={styles.listItemContent}>{children}</View>
    </View>
  ),
};

/**
 * Renders bundled markdown, never user or model text. It supports `##` headings, paragraphs,
 * bullet lists, quotations, bold and emphasis.
 */
export function SkillBody({ markdown }) {
  return <Markdown rules={RULES}>{markdown}</Markdown>;
}
