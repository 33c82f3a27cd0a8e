import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAirport } from '@/hooks/useAirport';
import { usePosition } from '@/hooks/usePosition';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useShownAlerts } from '@/hooks/useShownAlerts';
import type { AirportMark, PlateMark } from '@/models/plateBookmarks';
import type { Placement } from '@/models/plates';
import type { PageNotes } from '@/services/plates/plateNotes';
import { showsPlace } from '@/services/plates/platePosition';
import { compassPoint } from '@/utils/compassPoint';
import { formatWhole, nmToUnit } from '@/utils/format';
import { distanceNm, initialBearing } from '@/utils/geodesy';
import { Chip } from '../../common/Chip';
import { Dialog } from '../../common/Dialog';
import { ExpiredChip } from '../../common/ExpiredChip';
import { SimulatedChip } from '../../common/SimulatedChip';
import { StatusRow } from '../../common/StatusRow';
import { PlacedChip } from '../../tools/PlacedChip';
import { TaxiChip } from '../TaxiChip';
import { PlateClosureChip, PlateNotamChip } from './PlateNotams';
import type { ShownPage } from './shownPage';

function PositionChip({
  placement,
  airport,
}: {
  placement: Placement | null;
  airport: AirportMark;
}): ReactNode {
  const position = usePosition();
  const unit = useSetting('distanceUnit');
  const isLossShown = useShownAlerts(false).some(({ kind }) => kind === 'position');
  if (!placement) return <Chip overChart label="No position on this plate" />;
  if (isLossShown) return null;
  if (!position) return <Chip overChart tone="caution" icon="warning" label="No GPS position" />;
  if (showsPlace(placement, position)) return null;
  const distance = nmToUnit(distanceNm(airport, position), unit);
  const figure = distance < 10 ? distance.toFixed(1) : formatWhole(distance);
  const side = compassPoint(initialBearing(airport, position));
  return <Chip overChart icon="airplane" label={`Off plate, ${figure} ${unit} ${side}`} />;
}

function AmendedChip({ notes }: { notes: PageNotes }): ReactNode {
  const [asking, setAsking] = useState(false);
  useStore(notes.drawing.store);
  const isAmended = useStore(useServices().plates.notes.store, notes.predateThePage);
  if (!isAmended) return null;
  return (
    <>
      <Chip
        overChart
        tone="caution"
        icon="pencil"
        label="Plate amended since these notes"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title="Check your notes"
          message="This page has changed since you wrote on it, so your notes may be wrong or out of place. Keep them if they still hold, or clear them under Notes."
          confirm={{ label: 'They still hold', onPress: notes.confirm }}
          closeLabel="Not now"
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** All that a pilot must know before trusting the page. */
export function PlateStatus({
  mark,
  shown,
}: {
  mark: PlateMark;
  shown: ShownPage | null;
}): ReactNode {
  const { plates } = useServices();
  const superseded = useStore(plates.opened, (held) => held.superseded);
  const airport = useAirport(mark.airport.ident);
  const field = airport.status === 'ready' ? airport.value : null;
  const warning = (label: string): ReactNode => (
    <Chip overChart tone="caution" icon="warning" label={label} />
  );
  return (
    <StatusRow lead={<SimulatedChip overChart />}>
      {shown && <ExpiredChip overChart subject="Plate" editions={[shown.plate.edition]} />}
      <PlacedChip />
      {shown && (
        <>
          {superseded && (
            <Chip
              overChart
              tone="accent"
              icon="refresh"
              label="Open the new edition"
              onPress={() => plates.open(mark)}
            />
          )}
          {shown.plate.missingFiles > 0 && warning('Part of this procedure is missing')}
          {shown.plate.openAt === null && warning(`No page here names ${mark.airport.ident}`)}
          <AmendedChip notes={shown.notes} />
        </>
      )}
      {shown && field && <PlateClosureChip plate={shown.plate} field={field} />}
      <TaxiChip shownPlateId={mark.plateId} />
      {shown && <PositionChip placement={shown.page.placement} airport={mark.airport} />}
      {shown && field && <PlateNotamChip plate={shown.plate} field={field} />}
      {shown && !field && airport.status !== 'loading' && <Chip overChart label="NOTAMs unknown" />}
    </StatusRow>
  );
}
