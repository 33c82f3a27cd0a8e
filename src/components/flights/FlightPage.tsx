import { useCallback, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useFileAction } from '@/hooks/useFileAction';
import { useLoaded } from '@/hooks/useLoaded';
import { useNavigator } from '@/hooks/useNavigator';
import { useParams } from '@/hooks/useParams';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { Flight } from '@/models/flights';
import { flightMs, flightName } from '@/services/flights/flightWords';
import type { TrackFormat } from '@/services/flights/trackExports';
import { boundsOfPlaces } from '@/utils/boundsOfPlaces';
import { DASH, formatDistance, formatDuration, formatUtcDay, formatZulu } from '@/utils/format';
import { ActionTiles } from '../common/ActionTiles';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Dialog } from '../common/Dialog';
import { Figures } from '../common/Figures';
import { Page } from '../common/Page';
import { LoadingView, StateView } from '../common/StateView';
import { FlightBadges } from './FlightBadges';
import { TrackPicture } from './TrackPicture';

function FlightDetails({
  flight,
  isRecording,
}: {
  flight: Flight;
  isRecording: boolean;
}): ReactNode {
  const { flights, map } = useServices();
  const { back, showMap } = useNavigator();
  const unit = useSetting('distanceUnit');
  const { problem, run } = useFileAction();
  const [isAsking, setIsAsking] = useState(false);
  const { id, takeoffAt, landedAt } = flight;
  const loaded = useLoaded(
    useCallback(() => flights.track(id), [flights, id]),
    isRecording,
  );
  const track = loaded.status === 'ready' ? loaded.value : [];
  const disabled = track.length === 0;

  const share = (format: TrackFormat) => (): void =>
    run('The track was not shared.', () => flights.share({ flight, track }, format));

  function showOnMap(): void {
    flights.showOnMap({ flight, track });
    map.closeCard();
    map.focusOn({ bounds: boundsOfPlaces(track) });
    showMap();
  }

  function remove(): void {
    setIsAsking(false);
    run('The flight was not deleted.', () => flights.remove(id).then(back));
  }

  return (
    <>
      {problem && <Banner tone="caution" message={problem} />}
      <Card>
        <FlightBadges isSimulated={flight.isSimulated} isRecording={isRecording} />
        <Figures
          large
          figures={{
            Takeoff: formatZulu(takeoffAt),
            Landing: landedAt === null ? DASH : formatZulu(landedAt),
            Time: formatDuration(flightMs(flight)),
            Flown: formatDistance(flight.distanceNm, unit),
          }}
        />
        <ActionTiles
          actions={[
            { label: 'Show on map', icon: 'map-outline', disabled, onPress: showOnMap },
            { label: 'Share GPX', icon: 'share-outline', disabled, onPress: share('gpx') },
            { label: 'Share KML', icon: 'earth-outline', disabled, onPress: share('kml') },
          ]}
        />
      </Card>
      {loaded.status === 'loading' ? (
        <LoadingView label="Reading the track" />
      ) : disabled ? (
        <StateView
          atTop
          icon="alert-circle"
          tone="caution"
          title="The track cannot be read"
          message="Tracks are not in the phone’s backups, so a restored phone lacks them. The times above are kept."
        />
      ) : (
        <TrackPicture flight={flight} track={track} />
      )}
      {!isRecording && (
        <Button
          look="tinted"
          tone="danger"
          icon="trash-outline"
          label="Delete flight"
          onPress={() => setIsAsking(true)}
        />
      )}
      {isAsking && (
        <Dialog
          title="Delete this flight?"
          message="Its track goes too, and cannot be brought back."
          confirm={{ label: 'Delete', tone: 'danger', onPress: remove }}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

export function FlightPage(): ReactNode {
  const { flights } = useServices();
  const { id } = useParams<'FlightTrack'>();
  const past = useStore(flights.store, (state) => state.flights.find((kept) => kept.id === id));
  const current = useStore(flights.recording, (state) =>
    state.current?.flight.id === id ? state.current.flight : undefined,
  );
  const flight = current ?? past;
  return (
    <Page
      title={flight ? flightName(flight) : 'Flight deleted'}
      subtitle={flight ? formatUtcDay(flight.takeoffAt) : ''}
    >
      {flight && <FlightDetails flight={flight} isRecording={flight === current} />}
    </Page>
  );
}
