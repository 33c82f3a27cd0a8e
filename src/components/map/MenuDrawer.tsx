import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useNavigator } from '@/hooks/useNavigator';
import { usePanelLayout } from '@/hooks/usePanelLayout';
import type { Pages } from '@/models/routes';
import type { IconName } from '../common/Icon';
import { Drawer } from '../common/Drawer';
import { Emblem } from '../common/StateView';
import { Text } from '../common/Text';
import type { Tone } from '../common/tones';
import { Touchable } from '../common/Touchable';

type Destination = keyof Pages | 'Plates';

/** Upright, each color is a row: in flight, before it, the airplane, and the app. */
const SHORTCUTS: { to: Destination; label: string; icon: IconName; tone: Tone }[] = [
  { to: 'Search', label: 'Search', icon: 'search', tone: 'accent' },
  { to: 'Nearest', label: 'Nearest', icon: 'navigate', tone: 'accent' },
  { to: 'Plates', label: 'Plates', icon: 'document-text', tone: 'accent' },
  { to: 'AirportInfo', label: 'Airport Info', icon: 'information-circle', tone: 'accent' },
  { to: 'Route', label: 'Route', icon: 'git-commit', tone: 'caution' },
  { to: 'Briefing', label: 'Briefing', icon: 'reader', tone: 'caution' },
  { to: 'Weather', label: 'Weather', icon: 'partly-sunny', tone: 'caution' },
  { to: 'Downloads', label: 'Downloads', icon: 'cloud-download', tone: 'caution' },
  { to: 'Aircraft', label: 'Aircraft', icon: 'airplane', tone: 'good' },
  { to: 'Flights', label: 'Flights', icon: 'footsteps', tone: 'good' },
  { to: 'Devices', label: 'Devices', icon: 'radio', tone: 'good' },
  { to: 'GpsStatus', label: 'GPS Status', icon: 'cellular', tone: 'good' },
  { to: 'Settings', label: 'Settings', icon: 'settings-sharp', tone: 'neutral' },
  { to: 'Help', label: 'Help', icon: 'help-buoy', tone: 'neutral' },
];

export function MenuDrawer({ onClose }: { onClose: () => void }): ReactNode {
  const { openPage, showPlates } = useNavigator();
  const width = usePanelLayout().form === 'sideways' ? '14.28%' : '25%';

  function go(to: Destination): void {
    onClose();
    if (to === 'Plates') showPlates();
    else openPage(to);
  }

  return (
    <Drawer title="Menu" offersNearest={false} onClose={onClose}>
      <View style={styles.grid}>
        {SHORTCUTS.map(({ to, label, ...emblem }) => (
          <Touchable
            key={to}
            aria-label={label}
            style={[styles.shortcut, { width }]}
            onPress={() => go(to)}
          >
            <Emblem size={56} {...emblem} />
            <Text variant="caption" weight="medium" centered maxFontSizeMultiplier={1.1}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Drawer>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.lg, paddingBottom: space.sm },
  shortcut: { alignItems: 'center', gap: 6 },
});
