import type { ReactNode } from 'react';
import { useSetting } from '@/hooks/useSetting';
import { type Finding, levelOf } from '@/services/briefing/findings/finding';
import type { TripBriefing } from '@/services/briefing/readBriefing';
import { ALTERNATE_REACH_NM } from '@/services/briefing/survey';
import { nmToUnit } from '@/utils/format';
import { formatAway } from '@/utils/weather/wording';
import { FoldedGroup } from '../common/FoldedGroup';
import { ListGroup } from '../common/ListGroup';
import { Text } from '../common/Text';
import { FetchNotice } from '../weather/FetchNotice';
import { FieldCard } from './FieldCard';
import { Headline } from './Headline';
import { NoteRow } from './NoteRow';
import { StationStrip } from './StationStrip';

interface BriefingProps {
  briefing: TripBriefing;
}

const rowsOf = (findings: Finding[]): ReactNode[] =>
  findings.map((finding, index) => <NoteRow key={index} note={finding} mark={levelOf(finding)} />);

function Alternates({ briefing: { alternates, trip } }: BriefingProps): ReactNode {
  const unit = useSetting('distanceUnit');
  const { areBetter, fields } = alternates;
  const title = areBetter ? 'Nearest better alternates' : 'Nearest alternates';
  if (fields.length === 0) {
    const reach = `${Math.round(nmToUnit(ALTERNATE_REACH_NM, unit))} ${unit}`;
    const detail = `No open public field within ${reach} has ${areBetter ? 'a better' : 'as good a'} report for that time`;
    return (
      <ListGroup title={title}>
        <NoteRow mark="unknown" note={{ title: 'None known', detail }} />
      </ListGroup>
    );
  }
  return fields.map((field, index) => (
    <FieldCard
      key={field.airport.ident}
      title={index === 0 ? title : undefined}
      field={field}
      away={formatAway(trip.points[trip.points.length - 1], field.airport, unit)}
    />
  ));
}

export function BriefingSections({ briefing }: BriefingProps): ReactNode {
  const { attention, unknowns, asides, strip, meanWind, departure, destination } = briefing;
  const stripNote = 'Times are Zulu over local. Each badge is the worst within half an hour.';
  return (
    <>
      <FetchNotice of="stations" checks={{}} />
      <Headline briefing={briefing} />
      {attention.length > 0 && <ListGroup>{rowsOf(attention)}</ListGroup>}
      {unknowns.length > 0 && (
        <ListGroup title="Unknown or stale">
          {unknowns.map((note, index) => (
            <NoteRow key={index} note={note} mark="unknown" />
          ))}
        </ListGroup>
      )}
      <FoldedGroup title="Also worth a look">{rowsOf(asides)}</FoldedGroup>
      {strip.length > 0 && (
        <ListGroup
          title="Along the way"
          footer={meanWind ? `${meanWind}. ${stripNote}` : stripNote}
        >
          <StationStrip stations={strip} />
        </ListGroup>
      )}
      {departure && <FieldCard title="Departure" field={departure} />}
      {destination && <FieldCard title="Destination" field={destination} />}
      {strip.length > 0 && <Alternates briefing={briefing} />}
      <Text variant="caption" color="secondary" centered>
        Kept for offline. Forecasts and notices change, so look again before you leave. This is not
        an official briefing, and the decision to fly is yours.
      </Text>
    </>
  );
}
