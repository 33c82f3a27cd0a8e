import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useTheme } from '@/hooks/useTheme';
import type { Settings } from '@/models/settings';
import { Choice } from '../common/Choice';

type Percent = Settings['nightBrightnessPercent'];

// Steps, since a slider is hard to set in turbulence.
const BRIGHTNESS: Record<string, string> = { 35: '35%', 50: '50%', 70: '70%', 100: '100%' };

export function AppearanceChoice({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { settings } = useServices();
  return (
    <Choice
      label="Appearance"
      options={{ system: 'System', day: 'Day', night: 'Night' }}
      value={useSetting('appearance')}
      style={style}
      onChange={(appearance) => settings.change({ appearance })}
    />
  );
}

/** Only Night is dimmed, so that a dimmer left down cannot black out the screen in the sun. */
export function DimmerChoice({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { settings } = useServices();
  const { isNight } = useTheme();
  const percent = useSetting('nightBrightnessPercent');

  function dim(to: Percent): void {
    settings.change({ nightBrightnessPercent: to });
    if (to < 100 && !isNight) settings.change({ appearance: 'night' });
  }

  return (
    <Choice
      label="Night dimmer"
      options={BRIGHTNESS}
      value={String(isNight ? percent : 100)}
      style={style}
      onChange={(chosen) => dim(Number(chosen) as Percent)}
    />
  );
}
