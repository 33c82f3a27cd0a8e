import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { MINUTE_MS } from '@/constants/units';
import { useNow } from '@/hooks/useNow';
import { useFieldCall } from '@/hooks/useFieldCall';
import type { AirportDetails } from '@/models/airports';
import { describeFuel } from '@/services/airports/airportWords';
import { daylightAt } from '@/services/airports/daylight';
import { DASH, formatFeet, formatMhz, formatZulu } from '@/utils/format';
import { Card } from '../../common/Card';
import { Text } from '../../common/Text';
import { SupplementPages } from '../../plates/SupplementPages';
import { SectorLines } from '../../common/SectorLines';
import { NotesCard } from './NotesCard';

function Figures({ figures }: { figures: Record<string, string> }): ReactNode {
  return (
    <View style={styles.figures}>
      {Object.entries(figures).map(([label, value]) => (
        <View key={label} role="group" aria-label={label} style={styles.figure}>
          <Text variant="caption" weight="medium" color="secondary">
            {label}
          </Text>
          <Text variant="subheading" weight="bold" numeric>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

function SunCard({ airport }: { airport: AirportDetails }): ReactNode {
  const { dawn, sunrise, sunset, dusk } = daylightAt(airport, useNow(MINUTE_MS));
  const zulu = (at: number | null): string => (at === null ? DASH : formatZulu(at));
  return (
    <Card title="Sun today" icon="sunny">
      <Figures
        figures={{
          Dawn: zulu(dawn),
          Sunrise: zulu(sunrise),
          Sunset: zulu(sunset),
          Dusk: zulu(dusk),
        }}
      />
      <Text variant="caption" color="secondary">
        {sunrise === null && 'The sun neither rises nor sets here today. '}
        Dawn and dusk are the limits of civil twilight.
      </Text>
    </Card>
  );
}

export function DirectoryTab({ airport }: { airport: AirportDetails }): ReactNode {
  const { notes, runways } = airport;
  const call = useFieldCall(airport);
  const rightHand = runways.flatMap(({ ends }) =>
    ends.filter((end) => end.rightTraffic).map(({ id }) => id),
  );
  const headed = (head: string, lines: string[] = []): string[] =>
    lines.map((line) => `${head}: ${line}`);
  return (
    <>
      <Card>
        <Figures
          figures={{
            Elevation: formatFeet(airport.elevationFt),
            'Pattern MSL': formatFeet(airport.patternAltitudeFtMsl),
            [call?.type ?? 'CTAF']: call ? formatMhz(call.mhz) : DASH,
          }}
        />
        <SectorLines call={call} approach={null} />
        {airport.directoryText !== '' && <Text variant="detail">{airport.directoryText}</Text>}
      </Card>
      <NotesCard
        title="Fuel and services"
        icon="water"
        notes={[describeFuel(airport), ...(notes.fuel ?? []), ...(notes.services ?? [])]}
      />
      <NotesCard
        title="Hours"
        icon="time"
        notes={[...headed('Attended', notes.attendance), ...headed('Tower', notes.towerHours)]}
      />
      <NotesCard
        title="Pattern"
        icon="sync"
        notes={[
          ...(rightHand.length > 0 ? [`Right traffic: ${rightHand.join(', ')}`] : []),
          ...(notes.pattern ?? []),
        ]}
      />
      <NotesCard title="Lighting" icon="bulb" notes={notes.lighting} />
      <SunCard airport={airport} />
      <SupplementPages airport={airport} />
      <NotesCard title="Remarks" icon="chatbox-ellipses" notes={notes.general} />
      <NotesCard title="Contacts" icon="call" notes={notes.contacts} />
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs, rowGap: space.sm },
  figure: { flexGrow: 1 },
});
