import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { NOT_SAVING } from '@/services/flights/flightService';
import { formatCount } from '@/utils/format';
import { Banner } from '../common/Banner';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Page } from '../common/Page';
import { StateView } from '../common/StateView';
import { SettingSwitch } from '../settings/SettingSwitch';
import { FlightRow } from './FlightRow';

const ROWS_AT_A_TIME = 25;

export function FlightsPage(): ReactNode {
  const { flights } = useServices();
  const past = useStore(flights.store).flights;
  const { current } = useStore(flights.recording);
  const { failing } = useStore(flights.saving);
  const isOn = useSetting('recordsFlights');
  const [count, setCount] = useState(ROWS_AT_A_TIME);
  const all = current
    ? [current.flight, ...past.filter(({ id }) => id !== current.flight.id)]
    : past;

  return (
    <Page title="Flights">
      {failing && <Banner tone="caution" message={NOT_SAVING} />}
      {all.length === 0 ? (
        <StateView
          atTop
          icon="footsteps"
          title="No flights yet"
          message={
            isOn
              ? 'Each flight records itself, and shows here about a minute after takeoff.'
              : 'Switch on Record flights, and each one is kept from takeoff to parking.'
          }
        />
      ) : (
        <ListGroup>
          {all.slice(0, count).map((flight) => (
            <FlightRow key={flight.id} flight={flight} isRecording={flight === current?.flight} />
          ))}
          {all.length > count && (
            <ListRow
              title="Show earlier"
              value={formatCount(all.length - count, 'flight')}
              onPress={() => setCount(count + ROWS_AT_A_TIME)}
            />
          )}
        </ListGroup>
      )}
      <ListGroup footer="A track leaves this phone only when you share it.">
        <SettingSwitch name="recordsFlights" />
        <SettingSwitch name="showBreadcrumb" />
      </ListGroup>
    </Page>
  );
}
