import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { TARGET } from '@/constants/layout';
import { space } from '@/constants/theme';
import { MINUTE_MS } from '@/constants/units';
import { useNavigator } from '@/hooks/useNavigator';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import type { NavLog } from '@/models/navLog';
import { logName } from '@/services/navLog/logWords';
import { formatFeet } from '@/utils/format';
import { joinKnown } from '@/utils/legs';
import { formatWhen } from '@/utils/weather/wording';
import { Icon } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { LogTotals } from './LogTotals';
import { useAirspaceNotice } from './useAirspaceNotice';

function UntimedLog({ log, onOpen }: { log: NavLog; onOpen: () => void }): ReactNode {
  const airspace = useAirspaceNotice(log);
  return (
    <ListGroup>
      <ListRow
        icon="list"
        title="Nav log"
        detail="Headings, time, fuel and the profile"
        onPress={onOpen}
      />
      {airspace !== null && (
        <ListRow
          icon="warning"
          iconTone="caution"
          title="Airspace"
          detail={airspace}
          onPress={onOpen}
        />
      )}
    </ListGroup>
  );
}

/** The way to the whole log, with its totals once there are any. */
export function NavLogCard(): ReactNode {
  const log = useStore(useServices().navLog.store);
  const { openPage } = useNavigator();
  const now = useNow(MINUTE_MS);
  if (!log) return null;
  const leaving = log.departAt > now + MINUTE_MS ? formatWhen(log.departAt, now) : 'now';
  const open = (): void => openPage('NavLog');
  if (log.ms === null) return <UntimedLog log={log} onOpen={open} />;
  return (
    <LogTotals log={log}>
      <Touchable aria-label="Nav log" style={styles.link} onPress={open}>
        <Text weight="semibold" color="accent">
          Nav log
        </Text>
        <Text variant="detail" color="secondary" style={styles.detail}>
          {joinKnown(log.start ? `Leaving ${leaving}` : logName(log), formatFeet(log.altitudeFt))}
        </Text>
        <Icon name="chevron-forward" size={17} color="secondary" />
      </Touchable>
    </LogTotals>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TARGET,
    marginVertical: -space.sm,
  },
  detail: { flex: 1, textAlign: 'right' },
});
