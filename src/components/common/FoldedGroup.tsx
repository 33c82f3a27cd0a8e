import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Rows that wait behind their name and their count. With none, nothing shows. */
export function FoldedGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode[];
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (children.length === 0) return null;
  return (
    <ListGroup>
      <Touchable
        aria-label={`${title}, ${children.length}`}
        aria-expanded={isOpen}
        style={styles.row}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Text weight="semibold" style={styles.title}>
          {title}
        </Text>
        <Text color="secondary">{children.length}</Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={17} color="secondary" />
      </Touchable>
      {isOpen && children}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    paddingLeft: space.lg,
  },
  title: { flex: 1 },
});
