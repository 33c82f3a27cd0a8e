import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { TARGET } from '@/constants/layout';
import { radius, shadow, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useServices';
import { useControlBox } from './ControlLayer';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Mounted once, since several screens can show the same toast. */
export function ToastAnnouncer(): null {
  useAnnouncement(useStore(useServices().toasts.store, ({ toast }) => toast?.message));
  return null;
}

export function ToastView(): ReactNode {
  const styles = useStyles();
  const { toasts } = useServices();
  const toast = useStore(toasts.store, (state) => state.toast);
  const box = useControlBox();
  if (!toast) return null;

  function act(): void {
    toasts.dismiss();
    toast?.action?.onPress();
  }

  return (
    <View role="status" style={styles.toast} {...box}>
      <Text variant="detail" weight="medium" color="onFill" style={styles.message}>
        {toast.message}
      </Text>
      {toast.action && (
        <Touchable style={styles.action} onPress={act}>
          <Text weight="semibold" color="toastAction">
            {toast.action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: TARGET,
    borderRadius: radius.card,
    backgroundColor: colors.toast,
    boxShadow: shadow.high,
  },
  message: { flexShrink: 1, paddingHorizontal: space.lg, paddingVertical: space.sm },
  action: { alignSelf: 'stretch', justifyContent: 'center', paddingRight: space.lg },
}));
