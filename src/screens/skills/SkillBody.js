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

// The default rules set `fontWeight` and `fontStyle`, which Android ignores for the theme's fonts.
const RULES = {
  body: (node, children) => (
    <View key={node.key} style={styles.body}>
      {children}
    </View>
  ),
  paragraph: (node, children) => <View key={node.key}>{children}</View>,
  bullet_list: (node, children) => (
    <View key={node.key} style={styles.list}>
      {children}
    </View>
  ),
  strong: (node, children) => (
    <Text key={node.key} variant="reading" style={styles.strong}>
      {children}
    </Text>
  ),
  em: (node, children) => (
    <Text key={node.key} variant="reading" style={styles.emphasis}>
      {children}
    </Text>
  ),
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

const styles = StyleSheet.create({
  body: { gap: 14 },
  list: { gap: 8 },
  listItem: { flexDirection: 'row', gap: 10 },
  listItemContent: { flex: 1 },
  heading: { marginBottom: -6 },
  laterHeading: { marginTop: 12 },
  strong: { fontFamily: FONT_FAMILIES.bold },
  emphasis: { fontFamily: FONT_FAMILIES.serif },
  quotation: { padding: SPACING.card, borderRadius: RADII.badge },
});
