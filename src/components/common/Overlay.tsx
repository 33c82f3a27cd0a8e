import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useGuardedPress } from '@/hooks/useGuardedPress';
import { useFloatingMargins } from '@/hooks/usePanelLayout';
import { useTheme } from '@/hooks/useTheme';
import { AlertsBesideContext, AlertSlot, useAlertsOnTop } from './AlertSlot';
import { Dimmer } from './Dimmer';
import { Through } from './Through';

interface OverlayProps {
  label: string;
  onClose: () => void;
  /** Leaves what is behind as it is. The content then carries its own `Dimmer`. */
  clear?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Above everything while it is mounted. A tap outside, or the back button, closes it. */
export function Overlay({ label, onClose, clear, style, children }: OverlayProps): ReactNode {
  const backgroundColor = useTheme().colors[clear ? 'clear' : 'scrim'];
  const onTapOutside = useGuardedPress({ onPress: onClose });
  const { paddingTop, paddingLeft, paddingRight } = useFloatingMargins();
  const margins = { marginTop: paddingTop, marginLeft: paddingLeft, marginRight: paddingRight };
  useAlertsOnTop();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <Pressable
          role="button"
          aria-label={`Close ${label}`}
          style={[styles.scrim, { backgroundColor }]}
          onPress={onTapOutside}
        />
        <AlertsBesideContext value={false}>
          <AlertSlot dimsItself={clear} style={margins} onLeave={onClose} />
        </AlertsBesideContext>
        <Through style={[styles.root, style]}>{children}</Through>
        {!clear && <Dimmer />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
