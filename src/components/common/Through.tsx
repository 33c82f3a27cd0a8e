import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Lays out floating controls, and lets touches between them reach the chart. */
export function Through({ style, ...rest }: ViewProps & { ref?: Ref<View> }): ReactNode {
  return <View style={[styles.through, style]} {...rest} />;
}

const styles = StyleSheet.create({ through: { pointerEvents: 'box-none' } });
