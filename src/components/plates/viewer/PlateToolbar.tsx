import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useNavigator } from '@/hooks/useNavigator';
import { usePanelLayout } from '@/hooks/usePanelLayout';
import { useServices } from '@/hooks/useServices';
import type { PlateMark } from '@/models/plateBookmarks';
import { planViewBounds } from '@/services/plates/platePosition';
import { BarButton } from '../../common/BarButton';
import { Glass } from '../../common/Glass';
import { NearestButton } from '../../common/NearestButton';
import type { ShownPage } from './shownPage';
import type { PageModes } from './usePageModes';

interface PlateToolbarProps {
  mark: PlateMark;
  /** Null while there is no page to work on. */
  shown: ShownPage | null;
  modes: PageModes;
  inOneRow: boolean;
}

export function PlateToolbar({ mark, shown, modes, inOneRow }: PlateToolbarProps): ReactNode {
  const { plates, map } = useServices();
  const { showMap } = useNavigator();
  const { form } = usePanelLayout();
  const besideMap = useStore(plates.arrangement, (arrangement) => arrangement.besideMap);
  const isOnMap = useStore(plates.arrangement, ({ onMap }) => onMap?.plateId === mark.plateId);
  const placement = shown?.page.placement;

  function rotate(): void {
    if (!shown) return;
    const { quarterTurns } = plates.views.of(shown.plate);
    plates.views.change(shown.plate, { quarterTurns: (quarterTurns + 1) % 4 });
  }

  function toggleOnMap(): void {
    plates.showOnMap(isOnMap ? null : mark);
    if (isOnMap || !placement) return;
    if (!modes.airplaneOnPage || !map.view.getState().following)
      map.focusOn({ bounds: planViewBounds(placement) });
    map.openCard({ kind: 'plate', id: mark.plateId });
    if (form !== 'large' || !besideMap) showMap();
  }

  return (
    <Glass
      corner="round"
      role="toolbar"
      aria-label="Plate tools"
      style={[styles.bar, inOneRow && styles.row]}
    >
      <BarButton
        grows
        label="Notes"
        icon="pencil"
        on={modes.inking}
        disabled={!shown}
        onPress={() => modes.setInking(!modes.inking)}
      />
      <BarButton grows label="Rotate" icon="reload" disabled={!shown} onPress={rotate} />
      <BarButton
        grows
        label="Follow"
        icon="locate"
        on={modes.following}
        disabled={!shown || !modes.airplaneOnPage}
        onPress={() => modes.setFollowing(!modes.following)}
      />
      <BarButton
        grows
        label="On map"
        spokenLabel="Show on map"
        icon="layers"
        on={isOnMap}
        disabled={!placement}
        onPress={toggleOnMap}
      />
      {form === 'large' && (
        <BarButton
          grows
          label="Split"
          spokenLabel="Split with the map"
          icon="book"
          on={besideMap}
          onPress={() => plates.arrange({ besideMap: !besideMap })}
        />
      )}
      {!(form === 'large' && besideMap) && <NearestButton grows />}
      <BarButton grows leads label="Map" icon="map" onPress={showMap} />
    </Glass>
  );
}

const styles = StyleSheet.create({
  bar: { padding: 3, gap: 2 },
  row: { flexDirection: 'row' },
});
