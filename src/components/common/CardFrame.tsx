import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { usePanelLayout } from '@/hooks/usePanelLayout';
import { useServices } from '@/hooks/useServices';
import { isMagneticModelOld } from '@/utils/magnetic';
import { ActionTiles, type TileAction } from './ActionTiles';
import { Glass } from './Glass';
import { RoundButton } from './RoundButton';
import { Grabber } from './Drawer';
import { Text } from './Text';
import { useReveal } from './useReveal';

const EXPANDED_SHARE = 0.6;
const MOST_EQUAL_TILES = 3;

interface CardFrameProps {
  label: string;
  title: string;
  subtitle?: string | null;
  badge?: ReactNode;
  actions: TileAction[];
  /** What a drag up shows. */
  more: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A title, two lines and a row of actions that is never cut off, with the rest a drag away. */
export function CardFrame({
  label,
  title,
  subtitle,
  badge,
  actions,
  more,
  onClose,
  children,
}: CardFrameProps): ReactNode {
  const reveal = useReveal(onClose);
  const { height } = useWindowDimensions();
  const maxHeight = usePanelLayout().form === 'sideways' ? height : EXPANDED_SHARE * height;
  const isShort = useIsShortScreen();
  const modelIsOld = useStore(useServices().time, ({ now }) => isMagneticModelOld(now));
  const tappedOnly = actions.map((action) => ({
    ...action,
    onPress: () => void (reveal.wasDragged() || action.onPress()),
  }));

  return (
    <Glass role="region" aria-label={label} style={[styles.shrinks, { maxHeight }]}>
      <GestureDetector gesture={reveal.headerDrag}>
        <View collapsable={false}>
          <Grabber />
          <View style={styles.header}>
            <View accessible role="heading" style={styles.title}>
              <Text variant="subheading" weight="bold" numberOfLines={1} style={styles.shrinks}>
                {title}
              </Text>
              <Text
                variant="detail"
                weight="medium"
                color="secondary"
                numberOfLines={1}
                style={styles.subtitle}
              >
                {subtitle}
              </Text>
            </View>
            {badge}
            <RoundButton
              label={reveal.expanded ? 'Show less' : 'Show more'}
              icon={reveal.expanded ? 'chevron-down' : 'chevron-up'}
              onPress={() => reveal.wasDragged() || reveal.toggle()}
            />
            <RoundButton label="Close" onPress={() => reveal.wasDragged() || onClose()} />
          </View>
        </View>
      </GestureDetector>
      <GestureDetector gesture={reveal.bodyDrag}>
        <View collapsable={false} style={styles.shrinks}>
          <ScrollView
            tabIndex={0}
            scrollEnabled={reveal.expanded}
            contentContainerStyle={styles.body}
          >
            <View style={styles.lines}>
              {children}
              {modelIsOld && (
                <Text variant="caption" weight="semibold" color="caution">
                  Bearings use an old magnetic model. Update Isogon.
                </Text>
              )}
            </View>
            <Animated.View aria-hidden={!reveal.expanded} style={[styles.window, reveal.style]}>
              <View style={styles.more} onLayout={reveal.measure}>
                {reveal.wanted && more}
              </View>
            </Animated.View>
          </ScrollView>
          <View style={styles.actions}>
            <ActionTiles
              actions={tappedOnly}
              slim={isShort}
              fitted={actions.length > MOST_EQUAL_TILES}
            />
          </View>
        </View>
      </GestureDetector>
    </Glass>
  );
}

const styles = StyleSheet.create({
  shrinks: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -6,
    paddingLeft: space.lg,
    paddingRight: 6,
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: space.sm,
    marginRight: space.xs,
  },
  subtitle: { flex: 1 },
  body: { paddingHorizontal: space.md },
  lines: { gap: 2, paddingHorizontal: space.xs },
  actions: { padding: space.md, paddingTop: space.sm },
  window: { overflow: 'hidden' },
  more: {
    position: 'absolute',
    left: space.xs,
    right: space.xs,
    gap: space.sm,
    paddingTop: space.sm,
  },
});
