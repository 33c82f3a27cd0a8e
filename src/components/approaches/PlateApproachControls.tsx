import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { TARGET } from '@/constants/layout';
import { space } from '@/constants/theme';
import { useDatabaseEdition } from '@/hooks/useAirport';
import { useLoaded } from '@/hooks/useLoaded';
import { useServices } from '@/hooks/useServices';
import type { AirportDetails } from '@/models/airports';
import type { AirportMark } from '@/models/plateBookmarks';
import type { LibraryPlate } from '@/services/plateLibrary/plateLibrary';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { Glass } from '../common/Glass';
import { Through } from '../common/Through';
import { ApproachDrawer } from './ApproachDrawer';
import { MissedButton, useCanMiss } from './MissedButton';
import { NoLegsDialog } from './NoLegsDialog';
import { Timer } from './Timer';
import { useIsLoadedFrom } from './useIsLoadedFrom';

interface PlateAtAirport {
  plate: LibraryPlate;
  airport: AirportMark;
  field: AirportDetails | null;
}

const LACK_TITLES = {
  notCoded: 'Not coded',
  notInstalled: 'No coded approaches',
  otherCycle: 'Legs of another cycle',
  unreadable: 'Legs unreadable',
};

function ApproachButton({ plate, airport, field }: PlateAtAirport): ReactNode {
  const { approaches } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const isLoaded = useIsLoadedFrom(plate);
  const answer = useLoaded(
    useCallback(() => approaches.onPlate(plate, airport), [approaches, plate, airport]),
    useDatabaseEdition(),
  );
  if (answer.status === 'loading') return null;
  const offer =
    answer.status === 'ready'
      ? answer.value
      : ({ lack: 'unreadable', reason: answer.message } as const);
  const [open, close] = [() => setIsOpen(true), () => setIsOpen(false)];

  if ('lack' in offer) {
    const title = LACK_TITLES[offer.lack];
    return (
      <>
        <Chip overChart icon="information-circle" label={title} onPress={open} />
        {isOpen && (
          <NoLegsDialog
            title={title}
            reason={offer.reason}
            canBeMended={offer.lack !== 'notCoded'}
            onClose={close}
          />
        )}
      </>
    );
  }
  return (
    <Glass corner="round">
      {isLoaded ? (
        <Button
          look="plain"
          icon="checkmark"
          label="Loaded"
          spokenLabel="Approach loaded"
          onPress={open}
        />
      ) : (
        <Button label="Fly approach" onPress={open} />
      )}
      {isOpen && (
        <ApproachDrawer
          plate={plate}
          airport={field ?? { ...airport, icaoId: null }}
          coded={offer.approaches}
          onClose={close}
        />
      )}
    </Glass>
  );
}

/** A plate that is no approach shows only a running timer, and Go missed during a final. */
export function PlateApproachControls(props: PlateAtAirport): ReactNode {
  const isTiming = useStore(useServices().timer.store, ({ seconds }) => seconds !== null);
  const canMiss = useCanMiss();
  const isApproach = props.plate.category === 'approach';
  if (!isApproach && !isTiming && !canMiss) return null;
  return (
    <Through style={styles.row}>
      <Timer />
      {canMiss ? <MissedButton /> : isApproach && <ApproachButton {...props} />}
    </Through>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    height: TARGET + space.xs,
    paddingLeft: space.xs,
  },
});
