import { useEffect, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { READING_WIDTH } from '@/constants/layout';
import { radius, shadow, space, spring } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { NearestButton } from './NearestButton';
import { Overlay } from './Overlay';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

const CLOSING_FLICK_PT_PER_S = 900;
const CLOSING_DRAG_PT = 120;

interface DrawerProps {
  title: string;
  onClose: () => void;
  /** False where Nearest is among the children. */
  offersNearest?: boolean;
  children: ReactNode;
}

export function Grabber(): ReactNode {
  return <View style={useStyles().grabber} />;
}

/** Rises from the bottom while it is mounted. Its spring follows the system's Reduce Motion. */
export function Drawer({ title, onClose, offersNearest = true, children }: DrawerProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const drop = useSharedValue(useWindowDimensions().height / 2);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  useEffect(() => drop.set(withSpring(0, spring)), [drop]);

  const drag = Gesture.Pan()
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (velocityY > CLOSING_FLICK_PT_PER_S || translationY > CLOSING_DRAG_PT)
        scheduleOnRN(onClose);
      else drop.set(withSpring(0, spring));
    });

  return (
    <Overlay label={title} onClose={onClose} style={styles.anchor}>
      <Animated.View style={[styles.drawer, slide]}>
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <Grabber />
            <View style={styles.header}>
              <Text variant="heading" weight="bold" role="heading" style={styles.title}>
                {title}
              </Text>
              {offersNearest && <NearestButton onLeave={onClose} />}
              <RoundButton label="Close" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  anchor: { alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  drawer: {
    width: '100%',
    maxWidth: READING_WIDTH,
    maxHeight: '92%',
    borderTopLeftRadius: radius.drawer,
    borderTopRightRadius: radius.drawer,
    borderCurve: 'continuous',
    backgroundColor: colors.page,
    boxShadow: shadow.high,
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: 6,
    borderRadius: radius.round,
    backgroundColor: colors.switchOff,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: space.md,
    paddingBottom: space.sm,
  },
  title: { flex: 1 },
  content: { gap: space.lg, paddingHorizontal: space.lg },
}));
