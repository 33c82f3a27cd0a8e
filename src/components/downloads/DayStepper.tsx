import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { TARGET } from '@/constants/layout';
import { space } from '@/constants/theme';
import { MINUTE_MS } from '@/constants/units';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { clamp } from '@/utils/clamp';
import { RoundButton } from '../common/RoundButton';
import { Text } from '../common/Text';

// The FAA publishes a cycle about 20 days early, and nothing further ahead can be put right.
const MOST_DAYS_AHEAD = 28;

/** The departure chosen in the nav log or the briefing, in days from today. */
export function useDepartureDay(): number {
  const now = useNow(MINUTE_MS);
  return useStore(useServices().navLog.store, (log) =>
    clamp(differenceInCalendarDays(log?.departAt ?? now, now), 0, MOST_DAYS_AHEAD),
  );
}

export function useDayName(days: number): string {
  const date = format(addDays(useNow(MINUTE_MS), days), 'EEE d MMM');
  const name = ['Today', 'Tomorrow'][days];
  return name ? `${name}, ${date}` : date;
}

export function DayStepper({
  days,
  onChange,
}: {
  days: number;
  onChange: (days: number) => void;
}): ReactNode {
  const name = useDayName(days);
  return (
    <View style={styles.row}>
      <RoundButton
        icon="chevron-back"
        label="Day before"
        disabled={days === 0}
        onPress={() => onChange(days - 1)}
      />
      <Text variant="detail" weight="semibold" centered aria-live="polite" style={styles.fill}>
        {name}
      </Text>
      <RoundButton
        icon="chevron-forward"
        label="Day after"
        disabled={days === MOST_DAYS_AHEAD}
        onPress={() => onChange(days + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: TARGET },
  fill: { flex: 1 },
});
