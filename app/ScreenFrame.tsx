import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlertsBesideContext } from '@/components/common/AlertSlot';
import { CrashGuard } from '@/components/common/CrashGuard';
import { StateView } from '@/components/common/StateView';
import { Through } from '@/components/common/Through';
import { ToastView } from '@/components/common/ToastView';
import { space } from '@/constants/theme';
import { useNavigator } from '@/hooks/useNavigator';
import { usePanelLayout } from '@/hooks/usePanelLayout';

/** Keeps a crash inside one screen, with a way back to the map. */
export function ScreenGuard({ children }: { children: ReactNode }): ReactNode {
  const { showMap } = useNavigator();
  const fallback = (message: string, retry: () => void): ReactNode => {
    const onPress = (): void => {
      showMap();
      retry();
    };
    return (
      <StateView
        icon="alert-circle"
        tone="danger"
        title="This screen failed"
        message={message}
        action={{ label: 'Back to the map', onPress }}
      />
    );
  };
  return <CrashGuard fallback={fallback}>{children}</CrashGuard>;
}

/** What every page gets. On a large display the map beside it shows the toasts. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const coversMap = usePanelLayout().form !== 'large';
  return (
    <ScreenGuard>
      <AlertsBesideContext value={!coversMap}>{children}</AlertsBesideContext>
      <Through style={[styles.toast, { bottom: bottom + space.lg }]}>
        {coversMap && <ToastView />}
      </Through>
    </ScreenGuard>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: space.xl, right: space.xl, alignItems: 'center' },
});
