import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SIDEWAYS_CARD_WIDTH } from '@/constants/layout';
import { KIND_NAMES } from '@/constants/packageKinds';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { usePackageEntries } from '@/hooks/usePackageEntries';
import { usePanelLayout } from '@/hooks/usePanelLayout';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { LatLon } from '@/models/geo';
import type { MapLayer, PackageKind } from '@/models/packages';
import { packageAt } from '@/services/packages/coverage';
import { mercatorBox } from '@/utils/groundView';
import { mercator } from '@/utils/mercator';
import { Chip } from '../common/Chip';
import { Page } from '../common/Page';
import { Text } from '../common/Text';
import { BackdropLayer } from '../surface/BackdropLayer';
import { createSurface } from '../surface/createSurface';
import { MAP_LIMITS } from '../surface/mapLimits';
import { Surface } from '../surface/Surface';
import { AreaButton } from './AreaButton';
import { NoCatalog } from './CatalogStatus';
import { CoverageLayer } from './CoverageLayer';
import { PackageCard } from './PackageCard';
import { QueueBar } from './QueueBar';
import { useFieldRegion } from './useFieldRegion';
import { useRoughPlace } from './useRoughPlace';

const TITLE = 'Coverage';

// Scales are screen points across the whole world.
const LIMITS = { ...MAP_LIMITS, minScale: 2 ** 10, maxScale: 2 ** 17 };
const REGION_SCALE = 2 ** 12.8;

/** It opens with the sheet under the pilot this wide, which leaves its neighbors in sight. */
const SHEET_WIDTH_PT = 160;

export function CoveragePage(): ReactNode {
  const styles = useStyles();
  const { map } = useServices();
  const entries = usePackageEntries();
  const isFocused = useIsFocused();
  const sideways = usePanelLayout().form === 'sideways';
  const [place, setPlace] = useState<LatLon | null>(useRoughPlace());
  const [chosenKind, setChosenKind] = useState<PackageKind | MapLayer>(useSetting('layer'));

  const kinds = [...new Set(entries.map(({ kind }) => kind))].filter((kind) => kind !== 'database');
  const kind = kinds.find((offered) => offered === chosenKind) ?? kinds[0];
  const sheets = useMemo(() => entries.filter((entry) => entry.kind === kind), [entries, kind]);
  const fieldRegion = useFieldRegion(place);
  const picked = place ? packageAt(sheets, kind, place, fieldRegion) : undefined;
  const [surface] = useState(() => {
    const { camera } = map.view.getState();
    const bounds = picked?.edition.bounds;
    const scale = bounds
      ? Math.min(SHEET_WIDTH_PT / mercatorBox(bounds).width, LIMITS.maxScale)
      : Math.min(camera.scale, REGION_SCALE);
    const { x, y } = place ? mercator.toPlane(place) : camera;
    return createSurface({ camera: { x, y, scale, bearingDeg: 0 }, limits: LIMITS, wraps: true });
  });

  if (kinds.length === 0) {
    return (
      <Page title={TITLE}>
        <NoCatalog />
      </Page>
    );
  }
  return (
    <Page title={TITLE} subtitle="Tap the map to pick a sheet" scrolls={false}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.chipRow}
        contentContainerStyle={styles.chips}
      >
        {kinds.map((offered) => (
          <Chip
            key={offered}
            label={KIND_NAMES[offered]}
            selected={offered === kind}
            onPress={() => setChosenKind(offered)}
          />
        ))}
      </ScrollView>
      <View style={[styles.body, sideways && styles.sideBySide]}>
        <View style={styles.map}>
          <Surface surface={surface} label="Coverage map" ground={mercator} visible={isFocused}>
            <BackdropLayer />
            <CoverageLayer sheets={sheets} picked={picked} tapped={place} onTap={setPlace} />
          </Surface>
        </View>
        <ScrollView
          tabIndex={0}
          style={sideways ? styles.beside : styles.below}
          contentContainerStyle={styles.offers}
        >
          {picked ? (
            <PackageCard entry={picked} />
          ) : (
            <Text color="secondary" centered style={styles.hint}>
              {place
                ? `No ${KIND_NAMES[kind]} package covers that place. Tap inside an outline.`
                : 'Tap where you fly. Green sheets are installed, and red ones outdated or damaged.'}
            </Text>
          )}
          {place && <AreaButton entries={entries} place={place} />}
        </ScrollView>
      </View>
      <QueueBar entries={[]} />
    </Page>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chipRow: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
  body: { flex: 1, gap: space.md, padding: space.lg, paddingTop: space.sm },
  sideBySide: { flexDirection: 'row' },
  map: {
    flex: 1,
    borderRadius: radius.card,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.hairline,
    overflow: 'hidden',
    userSelect: 'none',
  },
  // Room for a card and a button, so that the map seldom shifts as the offer changes.
  below: { flexGrow: 0, minHeight: 160, maxHeight: '55%' },
  beside: { flexGrow: 0, width: SIDEWAYS_CARD_WIDTH, maxWidth: '48%' },
  offers: { gap: space.sm },
  hint: { padding: space.lg },
}));
