import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { READING_WIDTH } from '@/constants/layout';
import { space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { useIsAirborne } from '@/hooks/useIsAirborne';
import { useNavigator } from '@/hooks/useNavigator';
import { usePanelLayout } from '@/hooks/usePanelLayout';
import { useWindowTop } from '@/hooks/useWindowTop';
import { AlertSlot } from './AlertSlot';
import { NearestButton } from './NearestButton';
import { RoundButton } from './RoundButton';
import { SimulatedChip } from './SimulatedChip';
import { Text } from './Text';

interface PageProps {
  title: string;
  /** Makes it a place's page, with a smaller title over this line. */
  subtitle?: string;
  /** Stays put under the title, as a search field does. */
  pinned?: ReactNode;
  /** False when the child is a list that scrolls and pads itself. */
  scrolls?: boolean;
  /** For a page that is not a screen of its own. */
  onClose?: () => void;
  /** False on Nearest itself. A large display never needs it, as its dock stays in sight. */
  offersNearest?: boolean;
  children: ReactNode;
}

/** The frame of every page: its title, Close, the safe area and the keyboard. */
export function Page({
  title,
  subtitle,
  pinned,
  scrolls = true,
  onClose,
  offersNearest = true,
  children,
}: PageProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { back } = useNavigator();
  const { form } = usePanelLayout();
  // In flight a large title would not fit beside Nearest.
  const isAirborne = useIsAirborne();
  const isCompact = form === 'sideways' || subtitle !== undefined || isAirborne;
  // The keyboard's place is given in the window, and a tablet's panel starts below the top of it.
  const [top, measured] = useWindowTop();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: scrolls ? 0 : insets.bottom,
  };
  return (
    <View {...measured} style={[styles.page, safeArea]}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.column}>
        <View style={[styles.header, isCompact && styles.compactHeader]}>
          <View style={styles.fill}>
            <Text
              variant={isCompact ? 'heading' : 'largeTitle'}
              weight="bold"
              role="heading"
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="detail" color="secondary">
                {subtitle}
              </Text>
            )}
          </View>
          <SimulatedChip />
          {offersNearest && form !== 'large' && <NearestButton />}
          <RoundButton label="Close" onPress={onClose ?? back} />
        </View>
        <AlertSlot style={styles.alerts} />
        {pinned && <View style={styles.pinned}>{pinned}</View>}
        {scrolls ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.xl }]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: READING_WIDTH },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.lg,
    paddingRight: space.md,
  },
  compactHeader: { paddingVertical: space.sm },
  fill: { flex: 1 },
  alerts: { marginHorizontal: space.lg, marginBottom: space.sm },
  pinned: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  content: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.lg },
}));
