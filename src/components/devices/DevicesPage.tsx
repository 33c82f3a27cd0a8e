import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SECOND_MS } from '@/constants/units';
import { useDevice } from '@/hooks/useDevice';
import { useNavigator } from '@/hooks/useNavigator';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { pointName } from '@/services/activePoint/pointName';
import { steerableFix } from '@/services/autopilot/autopilotService';
import { formatCount } from '@/utils/format';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Page } from '../common/Page';
import { DeviceCard } from './DeviceCard';
import { formatLastHeard } from './deviceWords';

function TrafficRow(): ReactNode {
  const count = useStore(
    useServices().traffic.store,
    ({ targets }) => targets.filter(({ report }) => report.source !== 'simulator').length,
  );
  const heard = count === 0 ? 'No targets' : formatCount(count, 'target');
  return (
    <ListRow
      title="Traffic"
      value={useDevice('adsb').state === 'connected' ? heard : 'No receiver'}
    />
  );
}

function GroundStationRow(): ReactNode {
  const { lastUplinkAt } = useDevice('adsb');
  return (
    <ListRow
      title="Weather uplink"
      detail={lastUplinkAt === null ? 'Often heard only once airborne' : undefined}
      value={formatLastHeard(lastUplinkAt, useNow(SECOND_MS))}
    />
  );
}

function StratusRow(): ReactNode {
  const { receiverCalls } = useServices();
  return (
    <ListRow
      title="Stratus 3"
      detail="Silent until it is in open mode"
      accessory={<Button look="tinted" label="Open mode" onPress={receiverCalls.openStratus} />}
    />
  );
}

function SteeringRow(): ReactNode {
  const { autopilot, ownship } = useServices();
  const { steeringTo, proposed } = useStore(autopilot.store);
  const hasFix = useStore(ownship.store, (state) => steerableFix(state) !== null);
  const idle = steeringTo || proposed ? undefined : 'Set an active point, then confirm it';
  return (
    <ListRow
      title="Steering to"
      detail={hasFix ? idle : 'Flagged invalid: no real GPS fix'}
      value={steeringTo ? pointName(steeringTo) : 'Nothing'}
    />
  );
}

export function DevicesPage(): ReactNode {
  const { aircraft, autopilot, devices } = useServices();
  const isUnheard = useStore(
    devices.store,
    ({ adsb }) => adsb.state !== 'connected' && adsb.endpoint?.transport === 'udp',
  );
  const identity = useStore(aircraft.store, (state) => state.identity);
  const { openPage } = useNavigator();
  const proposed = useStore(autopilot.store, (state) => state.proposed);
  return (
    <Page title="Devices">
      <DeviceCard
        kind="adsb"
        icon="radio"
        iconTone="accent"
        detail="Traffic, weather and GPS"
        footer="For a Stratux or another GDL90 receiver, join its Wi-Fi and switch this on. ADS-B does not show every aircraft."
      >
        {isUnheard && <StratusRow />}
        <TrafficRow />
        <GroundStationRow />
        {identity && (
          <ListRow
            title="Your aircraft"
            detail={`${identity.callsign ?? identity.address} is not shown as traffic`}
            accessory={
              <Button
                look="tinted"
                label="Forget"
                onPress={() => aircraft.change({ identity: null })}
              />
            }
          />
        )}
      </DeviceCard>
      <DeviceCard
        kind="gps"
        icon="navigate"
        iconTone="good"
        detail="NMEA by Bluetooth or Wi-Fi"
        footer="While it has a fix, it is used before any other source."
      >
        <ListRow title="GPS Status" onPress={() => openPage('GpsStatus')} />
      </DeviceCard>
      <DeviceCard
        kind="autopilot"
        icon="airplane"
        iconTone="danger"
        detail="NMEA steering"
        footer="Off at each launch. It asks before it steers to a new point, and never uses a placed or simulated position."
      >
        <SteeringRow />
        {proposed && (
          <ListRow
            title={`Steer to ${pointName(proposed)}?`}
            accessory={<Button label="Steer" onPress={autopilot.acceptProposed} />}
          />
        )}
      </DeviceCard>
      <DeviceCard
        kind="sim"
        icon="game-controller"
        iconTone="caution"
        detail="X-Plane, FlightGear and others"
        footer="Off at each launch. While it gives the position, every screen says so."
      />
    </Page>
  );
}
