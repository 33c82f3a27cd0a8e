import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { MAP_CONTROL_TEXT_SCALE, READING_WIDTH } from '@/constants/layout';
import { PAGE_NAMES } from '@/constants/notepadPages';
import { radius, shadow, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { useFloatingMargins, usePanelLayout } from '@/hooks/usePanelLayout';
import { useServices } from '@/hooks/useServices';
import { Choice } from '../common/Choice';
import { NearestButton } from '../common/NearestButton';
import { Overlay } from '../common/Overlay';
import { RoundButton } from '../common/RoundButton';
import { Text, TextScaleLimit } from '../common/Text';
import { InkTools } from '../tools/ink/InkTools';
import { Paper } from './Paper';

const SIDE_WIDTH = 236;

/** Over the map or a plate while it is open. Unlike a drawer, no drag closes it. */
export function Notepad(): ReactNode {
  const styles = useStyles();
  const { drawings } = useServices();
  const { page } = useStore(drawings.store);
  const { isOpen } = useStore(drawings.notepad);
  const { paddingTop, ...margins } = useFloatingMargins();
  const sideways = usePanelLayout().form === 'sideways';
  if (!isOpen) return null;
  const close = (): void => drawings.showNotepad(false);
  const tools = (
    <View style={styles.tools}>
      <InkTools drawing={drawings.onNotepad(page)} />
    </View>
  );

  return (
    <Overlay label="Notepad" onClose={close} style={styles.anchor}>
      <TextScaleLimit value={MAP_CONTROL_TEXT_SCALE}>
        <View
          style={[
            styles.pad,
            margins,
            { marginTop: paddingTop },
            sideways ? styles.row : styles.upright,
          ]}
        >
          <View style={[styles.controls, sideways && { width: SIDE_WIDTH }]}>
            <View style={[styles.row, styles.header]}>
              <Text variant="heading" weight="bold" role="heading" style={styles.title}>
                Notepad
              </Text>
              <NearestButton onLeave={close} />
              <RoundButton label="Close" onPress={close} />
            </View>
            <Choice
              asTabs
              label="Page"
              options={PAGE_NAMES}
              value={page}
              onChange={drawings.chooseNotepadPage}
            />
            {sideways && tools}
          </View>
          <Paper page={page} />
          {!sideways && tools}
        </View>
      </TextScaleLimit>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  anchor: { alignItems: 'center' },
  pad: {
    flex: 1,
    width: '100%',
    gap: space.sm,
    paddingTop: space.md,
    borderTopLeftRadius: radius.drawer,
    borderTopRightRadius: radius.drawer,
    borderCurve: 'continuous',
    backgroundColor: colors.page,
    boxShadow: shadow.high,
  },
  upright: { maxWidth: READING_WIDTH },
  row: { flexDirection: 'row' },
  controls: { gap: space.xs },
  header: { alignItems: 'center' },
  title: { flex: 1, paddingLeft: space.sm },
  tools: { alignItems: 'center', marginTop: 'auto' },
}));
