import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, shadow, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface CardProps extends ViewProps {
  title?: string;
  icon?: IconName;
  /** Sits at the right of the title. */
  accessory?: ReactNode;
}

export function Card({ title, icon, accessory, style, children, ...rest }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...rest}>
      {title !== undefined && (
        <View style={styles.header}>
          {icon && <Icon name={icon} size={17} color="secondary" />}
          <Text variant="detail" weight="semibold" role="heading" style={styles.title}>
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderCurve: 'continuous',
    backgroundColor: colors.card,
    boxShadow: shadow.low,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
}));
