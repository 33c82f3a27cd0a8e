import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';

/** Keeps a page's main action in sight under its list. */
export function FooterBar({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().bar}>{children}</View>;
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
}));
