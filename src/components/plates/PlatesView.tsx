import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { shadow } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { useBackButton } from '@/hooks/useBackButton';
import { useFlightView } from '@/hooks/useFlightView';
import { useNavigator } from '@/hooks/useNavigator';
import { PanelCoverContext, usePanelLayout } from '@/hooks/usePanelLayout';
import { useServices } from '@/hooks/useServices';
import { AlertsBesideContext } from '../common/AlertSlot';
import { StateView } from '../common/StateView';
import { PlateList } from './list/PlateList';
import { PlateViewer } from './viewer/PlateViewer';

const ACTIVE_OR_NEAREST = { airport: null };

/** The open plate, and the list of procedures over or beside it. */
export function PlatesView(): ReactNode {
  const styles = useStyles();
  const { plates } = useServices();
  const { showMap } = useNavigator();
  const { onShow, sideBySide } = useFlightView();
  const { form, panelWidth } = usePanelLayout();
  const panelCover = useContext(PanelCoverContext);
  const mark = useStore(plates.opened, (held) => held.mark);
  const asked = useStore(plates.list, ({ request }) => request);
  const request = asked ?? (mark ? null : ACTIVE_OR_NEAREST);
  const roomForBoth = form === 'large' && !sideBySide && panelCover === 0;
  const covered = request !== null && !roomForBoth;
  const closeList = mark ? () => plates.showList(null) : showMap;
  useBackButton(request && closeList);

  return (
    <View style={[styles.desk, { paddingLeft: panelCover }]}>
      {request && onShow && (
        <View
          style={
            roomForBoth
              ? [styles.beside, { width: panelWidth }]
              : [styles.over, { left: panelCover }]
          }
        >
          <AlertsBesideContext value={sideBySide || (roomForBoth && mark !== null)}>
            <PlateList request={request} onClose={closeList} />
          </AlertsBesideContext>
        </View>
      )}
      {mark ? (
        <PlateViewer mark={mark} onShow={onShow && !covered} />
      ) : (
        roomForBoth && (
          <StateView
            icon="document-text"
            title="No plate is open"
            message="Choose a procedure from the list."
          />
        )
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  desk: { flex: 1, flexDirection: 'row', backgroundColor: colors.desk },
  over: { position: 'absolute', inset: 0, zIndex: 1 },
  beside: { zIndex: 1, boxShadow: shadow.high },
}));
