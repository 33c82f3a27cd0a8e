import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { METRES_PER_FOOT, SECOND_MS } from '@/constants/units';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import type { FixOrigin } from '@/models/position';
import type { FlightWatchState } from '@/services/ownship/flightWatch';
import { DASH, formatDuration, formatFeet, formatLatLon, formatWhole } from '@/utils/format';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Page } from '../common/Page';
import { Emblem } from '../common/StateView';
import { Text } from '../common/Text';
import { SatelliteCards } from './SatelliteCards';

const SOURCES: Record<FixOrigin, { name: string; giver: string }> = {
  internal: { name: 'Internal', giver: 'the phone’s own GPS' },
  gps: { name: 'External', giver: 'the external GPS' },
  adsb: { name: 'External', giver: 'the ADS-B receiver' },
  sim: { name: 'Simulator', giver: 'the flight simulator' },
};

const SCREEN_OFF: Record<FlightWatchState['screenOff'], { value: string; detail: string }> = {
  goesOn: { value: 'Goes on', detail: 'Until you have parked' },
  parked: { value: 'Stops', detail: 'Keep Isogon on the screen until you taxi' },
  noLocation: { value: 'Stops', detail: 'It needs the phone’s own location' },
  switchedOff: { value: 'Stops', detail: 'Switched off in Settings' },
};

function formatAccuracy(metres: number | null): string {
  return metres === null
    ? DASH
    : `±${formatFeet(metres / METRES_PER_FOOT)} (${formatWhole(Math.ceil(metres))} m)`;
}

function Summary({ origin }: { origin: FixOrigin | null }): ReactNode {
  const { internalGps, handset } = useServices();
  const { permission, unavailable } = useStore(internalGps.store);
  const isRefused = permission === 'denied' || permission === 'undetermined';
  const whyNone = isRefused
    ? 'Isogon may not use the phone’s location.'
    : unavailable
      ? 'Switch on location in the phone’s settings.'
      : 'Give the phone a clear view of the sky.';
  const isReal = origin !== null && origin !== 'sim';
  return (
    <Card>
      <View style={styles.summary}>
        <Emblem
          size={52}
          icon={origin ? 'navigate' : 'navigate-outline'}
          tone={isReal ? 'good' : 'caution'}
        />
        <View style={styles.words}>
          <Text variant="subheading" role="heading">
            {isReal ? 'Position is live' : origin ? 'Position is simulated' : 'No fix'}
          </Text>
          <Text variant="detail" color="secondary">
            {origin ? `From ${SOURCES[origin].giver}` : whyNone}
          </Text>
        </View>
      </View>
      {!origin && isRefused && (
        <Button
          look="tinted"
          label={permission === 'denied' ? 'Open Settings' : 'Allow location'}
          onPress={
            permission === 'denied' ? handset.openSystemSettings : internalGps.requestPermission
          }
        />
      )}
    </Card>
  );
}

function FixRows(): ReactNode {
  const { position, fix, origin, lastKnown } = useStore(useServices().ownship.store);
  const now = useNow(SECOND_MS);
  const isPlaced = position?.source === 'manual';
  return (
    <ListGroup
      footer={
        isPlaced ? 'The map is measuring from a placed position, not from this fix.' : undefined
      }
    >
      <ListRow title="Source" value={origin ? SOURCES[origin].name : 'None'} />
      <ListRow title="Accuracy" value={formatAccuracy(fix?.accuracyM ?? null)} />
      <ListRow title="Fix age" value={formatDuration(lastKnown && now - lastKnown.receivedAt)} />
      <ListRow
        title={lastKnown && !fix ? 'Last known' : 'Position'}
        value={lastKnown ? formatLatLon(lastKnown.position) : DASH}
      />
      <ListRow title="Altitude MSL" value={formatFeet(fix?.altitudeFtMsl ?? null)} />
    </ListGroup>
  );
}

function ScreenOffRow(): ReactNode {
  const screenOff = useStore(useServices().flightWatch.store, (state) => state.screenOff);
  return (
    <ListGroup>
      <ListRow title="With the screen off" {...SCREEN_OFF[screenOff]} />
    </ListGroup>
  );
}

export function GpsStatusPage(): ReactNode {
  const origin = useStore(useServices().ownship.store, (state) => state.origin);
  return (
    <Page title="GPS Status">
      <Summary origin={origin} />
      <FixRows />
      <ScreenOffRow />
      <SatelliteCards origin={origin} />
    </Page>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
