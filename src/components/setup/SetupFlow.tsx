import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { setupInk } from '@/constants/downloadInks';
import { radius, shadow, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { useServices } from '@/hooks/useServices';
import { Text } from '../common/Text';
import { SetupRose, SetupSky } from './SetupArt';
import { NoticeStep, PermissionStep } from './SetupSteps';

/** The third is the Downloads page. */
const STEPS = [1, 2, 3];

// What the name and the card take of the height. The rose has the rest, or is left out.
const WORDS_HEIGHT = { stacked: 590, sideBySide: 170 };
const ROSE_SIZE = { least: 72, most: 320 };

/** The first run, up to the notice. Accepting it lets the navigator take over. */
export function SetupFlow(): ReactNode {
  const styles = useStyles();
  const { internalGps, packages, settings, clock } = useServices();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [stage, setStage] = useState<'rationale' | 'asking' | 'notice'>('rationale');
  const step = stage === 'notice' ? 2 : 1;
  const layout = width > height ? 'sideBySide' : 'stacked';
  const roseSize = Math.min(ROSE_SIZE.most, height - top - bottom - WORDS_HEIGHT[layout]);

  async function askPermissions(): Promise<void> {
    setStage('asking');
    await internalGps.requestPermission();
    await packages.checkStorage();
    setStage('notice');
  }

  const accept = (): void =>
    settings.change({ noticeAcceptedAt: new Date(clock.now()).toISOString() });

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <SetupSky />
      <ScrollView
        key={step}
        style={{ marginTop: top, marginRight: right, marginLeft: left }}
        contentContainerStyle={[
          styles.content,
          styles[layout],
          { paddingBottom: Math.max(bottom, space.lg) },
        ]}
      >
        <View style={styles.brand}>
          {roseSize >= ROSE_SIZE.least && <SetupRose size={roseSize} />}
          <Text variant="largeTitle" color="onFill" role="heading">
            Isogon
          </Text>
          <Text color="onFill" centered>
            Charts, plates and weather for pilots.{'\n'}Free, offline, with no account.
          </Text>
        </View>
        <View style={[styles.card, layout === 'sideBySide' && styles.cardBeside]}>
          <View
            accessible
            role="img"
            aria-label={`Step ${step} of ${STEPS.length}`}
            style={styles.dots}
          >
            {STEPS.map((dot) => (
              <View key={dot} style={[styles.dot, dot === step && styles.currentDot]} />
            ))}
          </View>
          {stage === 'notice' ? (
            <NoticeStep onAccept={accept} />
          ) : (
            <PermissionStep asking={stage === 'asking'} onContinue={askPermissions} />
          )}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, isNight }) => ({
  screen: { flex: 1, backgroundColor: setupInk.sky[isNight ? 'night' : 'day'][0] },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.lg,
  },
  stacked: { flexDirection: 'column' },
  sideBySide: { flexDirection: 'row' },
  brand: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: 460,
    maxHeight: 520,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  card: {
    width: '100%',
    maxWidth: 480,
    gap: space.lg,
    padding: space.xl,
    borderRadius: radius.panel,
    borderCurve: 'continuous',
    backgroundColor: colors.card,
    boxShadow: shadow.high,
  },
  cardBeside: { width: '60%' },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
  dot: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: colors.switchOff },
  currentDot: { width: 22, backgroundColor: colors.accent },
}));
