import { B612Mono_400Regular } from '@expo-google-fonts/b612-mono/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFont } from '@shopify/react-native-skia';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AlertAnnouncer } from '@/components/alerts/AlertAnnouncer';
import { ToastAnnouncer } from '@/components/common/ToastView';
import { ImageDecoderContext, type ImageDecoder } from '@/components/surface/imageDecoder';
import { LABEL_FONT_SIZE, LabelFontContext } from '@/components/surface/labels/font';
import { DAY_THEME, NIGHT_THEME } from '@/constants/theme';
import { ServicesContext } from '@/hooks/useServices';
import { ThemeContext } from '@/hooks/useTheme';
import { openChartAhead } from '@/services/charts/openChartAhead';
import type { Services } from '@/services/createServices';
import { RootNavigator } from './RootNavigator';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  B612Mono_400Regular,
  ...Ionicons.font,
};

interface AppRootProps {
  services: Services;
  decodeImage: ImageDecoder;
}

export function AppRoot({ services, decodeImage }: AppRootProps): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const labelFont = useFont(Inter_700Bold, LABEL_FONT_SIZE);
  const systemIsDark = useColorScheme() === 'dark';
  const appearance = useStore(services.settings.store, (settings) => settings.appearance);
  const isNight = appearance === 'system' ? systemIsDark : appearance === 'night';
  const theme = isNight ? NIGHT_THEME : DAY_THEME;

  useEffect(() => void openChartAhead(services), [services]);
  useEffect(() => services.handset.keepAwake(), [services]);
  // On Android the services can outlive an app that was swiped away, and must not go on steering.
  useEffect(() => () => void services.devices.setEnabled('autopilot', false), [services]);
  // The window behind the app shows while the phone turns.
  useEffect(() => void setBackgroundColorAsync(theme.colors.page), [theme]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.page }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ThemeContext value={theme}>
            <LabelFontContext value={labelFont}>
              <StatusBar style={isNight ? 'light' : 'dark'} />
              <ImageDecoderContext value={decodeImage}>
                {(fontsLoaded || fontError) && <RootNavigator />}
              </ImageDecoderContext>
              <AlertAnnouncer />
              <ToastAnnouncer />
            </LabelFontContext>
          </ThemeContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
