import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { PAGE_NAMES, PAGE_ROWS } from '@/constants/notepadPages';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { useServices } from '@/hooks/useServices';
import type { NotepadPage } from '@/models/drawings';
import { notepadScale } from '@/services/drawings/notepadScale';
import { Text } from '../common/Text';
import { createSurface, UNSIZED_PAGE } from '../surface/createSurface';
import { Surface } from '../surface/Surface';
import { InkLayer } from '../tools/ink/InkLayer';

/** A page that neither pans nor zooms, so that a resting hand cannot move it. */
export function Paper({ page }: { page: NotepadPage }): ReactNode {
  const styles = useStyles();
  const drawing = useServices().drawings.onNotepad(page);
  const [surface] = useState(() => createSurface(UNSIZED_PAGE));
  const width = useStore(surface.viewStore, ({ view }) => view.width);
  const height = useStore(surface.viewStore, ({ view }) => view.height);
  const clears = useStore(drawing.store, ({ cleared }) => cleared);
  // Fitted again after Clear and its Undo, but never while the pilot writes.
  const scale = useMemo(
    () => clears && notepadScale(drawing.store.getState().strokes, width, height),
    [drawing, clears, width, height],
  );

  useEffect(() => {
    if (scale === 0) return;
    const centre = { x: width / 2 / scale, y: height / 2 / scale };
    surface.setLimits({
      minScale: scale,
      maxScale: scale,
      extent: { ...centre, width: 0, height: 0 },
    });
    surface.jumpTo({ ...centre, scale, bearingDeg: 0 });
  }, [surface, scale, width, height]);

  return (
    <View style={styles.paper}>
      {PAGE_ROWS[page].map(([heading, units], index) => (
        <View
          key={heading}
          style={[styles.row, index > 0 && styles.ruled, { height: units * scale }]}
        >
          <Text variant="caption" weight="semibold" color="secondary" allowFontScaling={false}>
            {heading}
          </Text>
        </View>
      ))}
      <Surface surface={surface} label={`${PAGE_NAMES[page]} page`} ground={null} visible>
        <InkLayer onPaper inking borderless drawing={drawing} />
      </Surface>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  paper: {
    flex: 1,
    overflow: 'hidden',
    userSelect: 'none',
    borderRadius: radius.row,
    backgroundColor: colors.card,
  },
  row: { overflow: 'hidden', paddingHorizontal: space.md, paddingTop: 6 },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
}));
