import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function Hairline({ inset = space.lg }: { inset?: number }): ReactNode {
  return <View style={[useStyles().hairline, { marginLeft: inset }]} />;
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  const styles = useStyles();
  return (
    <Text
      variant="caption"
      weight="semibold"
      color="secondary"
      role="heading"
      style={[styles.aside, styles.title]}
    >
      {children}
    </Text>
  );
}

/** Rows on one rounded card, with hairlines between them. */
export function ListGroup({ title, footer, children }: ListGroupProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title && <SectionTitle>{title}</SectionTitle>}
      <View style={styles.rows}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Hairline />}
              {row}
            </Fragment>
          ))}
      </View>
      {footer && (
        <Text variant="caption" color="secondary" style={styles.aside}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  section: { gap: space.sm, marginBottom: space.sm },
  aside: { marginHorizontal: space.lg },
  title: { textTransform: 'uppercase', letterSpacing: 0.4 },
  rows: {
    borderRadius: radius.group,
    borderCurve: 'continuous',
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  hairline: { height: StyleSheet.hairlineWidth, backgroundColor: colors.hairline },
}));
