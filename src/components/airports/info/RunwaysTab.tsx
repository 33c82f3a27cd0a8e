import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useClosedRunways } from '@/hooks/useClosedRunways';
import type { AirportDetails, Runway, RunwayEnd } from '@/models/airports';
import { closureOf, type ClosedRunway } from '@/services/runways/closures';
import { isCurrent } from '@/services/weather/coverage';
import { formatFeet, formatWhole } from '@/utils/format';
import { Badge } from '../../common/Badge';
import { Card } from '../../common/Card';
import { ClosureBadge, ClosuresUnknown } from '../../common/ClosureBadge';
import { StateView } from '../../common/StateView';
import { Text } from '../../common/Text';
import { useFavoredEnds } from '../../runways/useFavoredEnds';
import { NotesCard } from './NotesCard';
import { RunwaySketchCard } from './RunwaySketchCard';

const describeSurface = ({ surface, condition }: Runway): string =>
  `${surface ?? 'Surface unknown'}${condition ? `, in ${condition} condition` : ''}`;

function describeLights({ lighted, lights }: Runway): string {
  if (lighted === null) return 'Lights unknown';
  if (!lighted) return 'No lights listed';
  return lights ? `${lights} lights` : 'Lighted';
}

function EndLine({ end, favor }: { end: RunwayEnd; favor?: string }): ReactNode {
  const { id, rightTraffic, aids, displacedThresholdFt } = end;
  const side =
    rightTraffic === null
      ? 'Pattern side not listed'
      : rightTraffic
        ? 'Right traffic'
        : 'Left traffic';
  const facts = [
    aids,
    displacedThresholdFt !== null && `Threshold displaced ${formatFeet(displacedThresholdFt)}`,
  ].filter(Boolean);
  return (
    <View style={[styles.row, styles.end]}>
      <Badge filled label={id} />
      <View style={styles.fill}>
        <Text variant="detail" weight="semibold" color={rightTraffic ? 'caution' : 'text'}>
          {side}
        </Text>
        {favor && (
          <Text variant="detail" weight="semibold" color="good">
            {favor}
          </Text>
        )}
        {facts.length > 0 && (
          <Text variant="detail" color="secondary">
            {facts.join('\n')}
          </Text>
        )}
      </View>
    </View>
  );
}

interface RunwayCardProps {
  runway: Runway;
  closure?: ClosedRunway;
  /** By the id of each end that the wind favors. */
  favors: Map<string, string>;
}

function RunwayCard({ runway, closure, favors }: RunwayCardProps): ReactNode {
  const { ids, lengthFt, widthFt, ends } = runway;
  return (
    <Card role="group" aria-label={`Runway ${ids}`}>
      <View>
        <View style={[styles.row, styles.heading]}>
          <Text variant="heading" weight="bold">
            {ids}
          </Text>
          <Text variant="row" weight="semibold" numeric>
            {formatWhole(lengthFt)} × {formatFeet(widthFt)}
          </Text>
        </View>
        <Text variant="detail" color="secondary">
          {`${describeSurface(runway)}\n${describeLights(runway)}`}
        </Text>
      </View>
      {closure && (
        <View style={styles.row}>
          <ClosureBadge closure={closure} />
        </View>
      )}
      {ends.map((end) => (
        <EndLine key={end.id} end={end} favor={favors.get(end.id)} />
      ))}
    </Card>
  );
}

export function RunwaysTab({ airport }: { airport: AirportDetails }): ReactNode {
  const { closed, check } = useClosedRunways(airport);
  const { favored, windStation } = useFavoredEnds(airport, closed);
  const favor = windStation ? `Favored by the wind at ${windStation}` : 'Favored by the wind';
  const favors = new Map(favored.map(({ endId }) => [endId, favor]));
  if (airport.runways.length === 0) {
    return (
      <StateView
        icon="help"
        tone="neutral"
        title="Runways unknown"
        message="The database has none for this field. Ask its operator."
      />
    );
  }
  return (
    <>
      <RunwaySketchCard runways={airport.runways} closed={closed} />
      {!isCurrent(check) && <ClosuresUnknown areSomeShown={closed.length > 0} />}
      {airport.runways.map((runway) => (
        <RunwayCard
          key={runway.ids}
          runway={runway}
          closure={closureOf(closed, runway)}
          favors={favors}
        />
      ))}
      <NotesCard title="Remarks" icon="chatbox-ellipses" notes={airport.notes.runways} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  end: { alignItems: 'flex-start' },
  heading: { flexWrap: 'wrap', justifyContent: 'space-between' },
  fill: { flex: 1 },
});
