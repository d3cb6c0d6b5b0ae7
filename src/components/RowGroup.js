import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { Card } from './Card';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A card of `GroupRow`s with dividers between them. */
export function RowGroup({ children, ...props }) {
  const { colors } = useTheme();
  return (
    <Card style={styles.group} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** A row of a `RowGroup`. It is a button when it has `onPress`. */
export function GroupRow({ icon, accent, label, caption, trailing, isDestructive, ...props }) {
  const Container = props.onPress ? Touchable : View;
  const accessibilityLabel = caption ? `${label}, ${caption}` : label;
  return (
    <Container aria-label={props.onPress && accessibilityLabel} style={styles.row} {...props}>
      {icon && <IconBadge icon={icon} accent={isDestructive ? 'danger' : accent} size={36} />}
      <View style={styles.texts}>
        <Text variant="control" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 2 },
  divider: { height: 1 },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 1 },
});
