import type { ReactNode } from 'react';
import type { SearchResult } from '@/models/search';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { RoundButton } from '../common/RoundButton';

/** Info and Plates, which look a field up without making it the active point. */
export function AirportShortcuts({ result }: { result: SearchResult }): ReactNode {
  const { search } = useServices();
  const { openPage, showPlates } = useNavigator();
  if (result.point.waypoint?.kind !== 'airport') return null;
  const airportIdent = result.point.waypoint.ident;
  const remembering = (open: () => void) => (): void => {
    search.remember(result);
    open();
  };
  return (
    <>
      <RoundButton
        label={`Info for ${airportIdent}`}
        icon="information"
        onPress={remembering(() => openPage('AirportInfo', { airportIdent }))}
      />
      <RoundButton
        label={`Plates for ${airportIdent}`}
        icon="document-text"
        onPress={remembering(() => showPlates({ airportIdent, open: 'list' }))}
      />
    </>
  );
}
