import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadow } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { PanelCoverContext, usePanelLayout } from '@/hooks/usePanelLayout';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

interface PanelStackProps {
  /** The flight view first, then the open pages. */
  screens: { key: string; content: ReactNode }[];
}

/** The stack on a tablet: where there is room, pages open in a panel beside the live chart. */
export function PanelStack({ screens: [flight, ...pages] }: PanelStackProps): ReactNode {
  const styles = useStyles();
  const { form, margin, panelWidth } = usePanelLayout();
  const insets = useSafeAreaInsets();
  const { top, bottom, left } = insets;
  const floats = form === 'large';
  const place = {
    top: top + margin,
    bottom: Math.max(bottom, margin),
    left: left + margin,
    width: panelWidth,
  };
  return (
    <View style={styles.fill}>
      <PanelCoverContext value={floats && pages.length > 0 ? panelWidth + margin : 0}>
        {flight.content}
      </PanelCoverContext>
      <SafeAreaInsetsContext value={floats ? NO_INSETS : insets}>
        {pages.map(({ key, content }, index) => (
          <View
            key={key}
            aria-hidden={index < pages.length - 1}
            style={[
              floats ? [styles.panel, place] : StyleSheet.absoluteFill,
              index < pages.length - 1 && styles.covered,
            ]}
          >
            {content}
          </View>
        ))}
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  panel: {
    position: 'absolute',
    borderRadius: radius.panel,
    borderCurve: 'continuous',
    backgroundColor: colors.page,
    boxShadow: shadow.high,
    overflow: 'hidden',
  },
  // iOS destroys views that are not displayed, which would lose a list's place.
  covered: Platform.OS === 'ios' ? { opacity: 0, pointerEvents: 'none' } : { display: 'none' },
}));
