import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAirport } from '@/hooks/useAirport';
import { useFieldCall } from '@/hooks/useFieldCall';
import { usePanelLayout } from '@/hooks/usePanelLayout';
import { usePosition } from '@/hooks/usePosition';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { AirportDetails } from '@/models/airports';
import type { Position } from '@/models/position';
import { approachCall, type Call } from '@/services/airports/calling';
import { radioName } from '@/services/airports/radioName';
import { arrivalFacts, type Fact } from '@/services/press/arrivalFacts';
import { placeOf, type PressedPoint, type PressSession } from '@/services/press/pressSession';
import { positionCall, radialDeg, spokenName } from '@/services/press/radioCall';
import {
  formatBearing,
  formatDistance,
  formatLatLon,
  formatMhz,
  formatTimeEnRoute,
} from '@/utils/format';
import { distanceNm } from '@/utils/geodesy';
import { measureLeg } from '@/utils/legs';
import { reciprocal } from '@/utils/magnetic';
import { AirspaceLine } from '../../airspace/AirspaceLine';
import { AirspaceStack } from '../../airspace/AirspaceStack';
import { Badge } from '../../common/Badge';
import { Button } from '../../common/Button';
import { CardFrame } from '../../common/CardFrame';
import { SectorLines } from '../../common/SectorLines';
import { Text } from '../../common/Text';
import { MapPart } from '../../common/MapPart';
import { GroundElevation } from '../../terrain/GroundElevation';
import { TerrainProfile } from '../../terrain/TerrainProfile';
import { AirportCategory } from '../../weather/AirportCategory';
import { CandidateChips } from './CandidateChips';
import { Facts } from './Facts';
import { FigureLine } from './FigureLine';
import { RadioCall } from './RadioCall';
import { usePointActions } from './usePointActions';

// On a narrower screen the time en route would take a line of its own, so only the pin carries it.
const NARROW_PT = { upright: 360, sideways: 620, large: 0 };

function AirportBadge({ airport }: { airport: AirportDetails }): ReactNode {
  if (!airport.isOpen) return <Badge filled tone="danger" label="Closed" />;
  if (!airport.isPublic)
    return <Badge tone="caution" label={airport.isMilitary ? 'Military' : 'Private'} />;
  return (
    <MapPart name="Airport weather">
      <AirportCategory airport={airport} />
    </MapPart>
  );
}

interface ReadingsProps {
  point: PressedPoint;
  position: Position;
  airport: AirportDetails | null;
  call: Call | null;
}

function Readings({ point, position, airport, call }: ReadingsProps): ReactNode {
  const now = useServices().clock.now();
  const unit = useSetting('distanceUnit');
  const { waypoint } = point;
  const { nm, course } = measureLeg(position, placeOf(point), now);
  const from = course === null ? null : reciprocal(course);
  const radial = waypoint && radialDeg(waypoint, position);
  const frequency = call && { label: call.type, value: formatMhz(call.mhz) };
  const name = airport ? radioName(airport) : waypoint && spokenName(waypoint);
  const { form } = usePanelLayout();
  const isNarrow = useWindowDimensions().width < NARROW_PT[form];
  const altitudeTag = position.altitudeFtMsl === null ? null : 'GPS';
  return (
    <>
      <FigureLine
        text={`to: ${formatBearing(course)} ${formatDistance(nm, unit)} / from: ${formatBearing(from)}`}
        timeEnRoute={isNarrow ? null : formatTimeEnRoute(nm, position.groundSpeedKt)}
      />
      <RadioCall
        words={positionCall(position, placeOf(point), name ?? 'this point', now)}
        tag={position.source === 'manual' ? 'PLACED' : altitudeTag}
        dial={radial === null ? frequency : { label: 'Radial', value: formatBearing(radial) }}
      />
      {airport && <SectorLines call={call} approach={approachCall(airport, position, now)} />}
    </>
  );
}

function NoPosition(): ReactNode {
  return (
    <>
      <Text variant="subheading">No position to measure from</Text>
      <Text variant="detail" color="secondary">
        Place one, or press a second point.
      </Text>
    </>
  );
}

// DME reads in nautical miles, whatever the display unit.
function radialFacts({ waypoint }: PressedPoint, position: Position | null): Fact[] {
  const radial = waypoint && position && radialDeg(waypoint, position);
  if (!waypoint || !position || radial === null) return [];
  const distance = formatDistance(distanceNm(waypoint, position), 'nm');
  return [
    {
      label: 'You are on',
      value: `${waypoint.ident} radial ${formatBearing(radial)}, ${distance}`,
    },
  ];
}

/** One pressed point, measured from the airplane. */
export function PointCard({
  session,
  point,
}: {
  session: PressSession;
  point: PressedPoint;
}): ReactNode {
  const { press } = useServices();
  const position = usePosition();
  const actions = usePointActions(point, session.clear);
  const { waypoint } = point;
  const place = placeOf(point);
  const loaded = useAirport(waypoint?.kind === 'airport' ? waypoint.ident : null);
  const airport = loaded.status === 'ready' ? loaded.value : null;
  const call = useFieldCall(airport);
  const failure = loaded.status === 'failed' ? loaded.message : point.failure;
  const route = useMemo(() => position && [position, place], [position, place]);

  function badge(): ReactNode {
    if (failure) return <Badge tone="caution" label="No data" />;
    if (airport) return <AirportBadge airport={airport} />;
    return waypoint?.kind === 'navaid' && waypoint.type && <Badge label={waypoint.type} />;
  }

  const stack = (
    <MapPart name="Airspace">
      <AirspaceStack
        place={place}
        elevationFt={airport?.elevationFt}
        isOnMap={session === press.onMap}
      />
    </MapPart>
  );

  const more = (
    <>
      <CandidateChips point={point} onChoose={(chosen) => session.choose(0, chosen)} />
      {failure && (
        <Text variant="detail" color="caution">
          Airports and navaids are unknown here. {failure}
        </Text>
      )}
      {waypoint?.kind !== 'airport' && stack}
      <Facts
        facts={[
          ...radialFacts(point, position),
          ...(airport ? arrivalFacts(airport, call) : []),
          { label: 'Position', value: formatLatLon(place) },
        ]}
      />
      {waypoint?.kind === 'airport' && stack}
      <MapPart name="Terrain profile">
        {!airport && <GroundElevation place={place} />}
        {route && <TerrainProfile route={route} />}
      </MapPart>
      {actions.more.map((action) => (
        <Button key={action.label} large look="tinted" {...action} />
      ))}
    </>
  );

  return (
    <CardFrame
      label="Pressed point"
      title={waypoint?.ident ?? point.label ?? 'Point'}
      subtitle={waypoint?.name ?? formatLatLon(place)}
      badge={badge()}
      actions={actions.atRest}
      more={more}
      onClose={session.clear}
    >
      {position ? (
        <Readings point={point} position={position} airport={airport} call={call} />
      ) : (
        <NoPosition />
      )}
      {waypoint?.kind !== 'airport' && <AirspaceLine place={place} />}
    </CardFrame>
  );
}
