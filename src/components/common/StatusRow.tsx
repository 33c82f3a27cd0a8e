import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { TARGET } from '@/constants/layout';
import { space } from '@/constants/theme';
import { Through } from './Through';

/** Chips over a chart, the gravest first. They wrap, or scroll where there is no height to spare. */
export function StatusRow({
  scrolls,
  children,
}: {
  scrolls: boolean;
  children: ReactNode;
}): ReactNode {
  if (!scrolls) return <Through style={[styles.row, styles.wrapping]}>{children}</Through>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm, minHeight: TARGET },
  wrapping: { flexWrap: 'wrap', alignContent: 'center' },
  scroller: { flexGrow: 0, alignSelf: 'flex-start', maxWidth: '100%', minHeight: TARGET },
});
