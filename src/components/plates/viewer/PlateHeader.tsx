import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { useFlightReadings } from '@/hooks/useFlightReadings';
import { usePosition } from '@/hooks/usePosition';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { AirportMark, PlateMark } from '@/models/plateBookmarks';
import type { LibraryPlate } from '@/services/plateLibrary/plateLibrary';
import { DASH, formatDistance } from '@/utils/format';
import { distanceNm } from '@/utils/geodesy';
import { Glass } from '../../common/Glass';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { ActivePointRow } from '../../tools/ActivePointRow';
import { PinButton } from '../PinButton';
import { describeValidity } from '../plateWords';

interface PlateHeaderProps {
  mark: PlateMark;
  plate: LibraryPlate | null;
  inOneRow: boolean;
}

function Readings({ inOneRow }: Pick<PlateHeaderProps, 'inOneRow'>): ReactNode {
  const styles = useStyles();
  return (
    <View
      role="region"
      aria-label="Flight data"
      style={[styles.readings, inOneRow ? styles.beside : styles.below]}
    >
      {Object.values(useFlightReadings()).map(({ label, spokenLabel, value, unit }) => (
        <View key={label} role="group" aria-label={spokenLabel} style={!inOneRow && styles.inLine}>
          <Text variant="label" color="stripLabel" allowFontScaling={false}>
            {label}
          </Text>
          <Text variant="row" weight="bold" color="stripText" numeric allowFontScaling={false}>
            {value}
            <Text variant="label" color="stripLabel" allowFontScaling={false}>
              {value === DASH ? '' : `\u00A0${unit}`}
            </Text>
          </Text>
        </View>
      ))}
    </View>
  );
}

function DistanceToField({ airport }: { airport: AirportMark }): ReactNode {
  const position = usePosition();
  const unit = useSetting('distanceUnit');
  const styles = useStyles();
  if (!position) return null;
  const distance = formatDistance(distanceNm(position, airport), unit);
  return (
    <View accessible role="img" aria-label={`${distance} to ${airport.ident}`} style={styles.row}>
      <Icon name="location" size={12} color="stripText" />
      <Text variant="caption" weight="bold" color="stripText" numeric>
        {distance}
      </Text>
    </View>
  );
}

export function PlateHeader({ mark, plate, inOneRow }: PlateHeaderProps): ReactNode {
  const styles = useStyles();
  const { activePoint, drawings, motion, plates, route } = useServices();
  const hasApproach = useStore(route.store, (state) => state.route?.approach !== undefined);
  const hasPoint = useStore(activePoint.store, ({ point }) => point !== null);
  const isAirborne = useStore(motion.store, ({ phase }) => phase === 'airborne');
  const isTaxiing = plate?.category === 'diagram' && !isAirborne;
  const isGuided = hasApproach && hasPoint && !isTaxiing;
  const title = `${mark.airport.ident} · ${plate?.name ?? mark.name}`;
  return (
    <Glass fill="strip">
      <View style={inOneRow && styles.row}>
        <View style={[styles.row, inOneRow && styles.fill]}>
          <Touchable
            aria-label={`${title}. Choose another plate`}
            style={[styles.row, styles.fill, styles.title]}
            onPress={() => plates.showList({ airport: mark.airport })}
          >
            <Icon name="list" size={22} color="stripText" />
            <View style={styles.fill}>
              <Text variant="detail" weight="bold" color="stripText" numberOfLines={3}>
                {title}
              </Text>
              <View style={styles.facts}>
                <Text variant="caption" color="stripLabel">
                  {plate ? describeValidity(plate.edition) : mark.airport.name}
                </Text>
                {!isGuided && plate?.category === 'approach' && (
                  <DistanceToField airport={mark.airport} />
                )}
              </View>
            </View>
          </Touchable>
          <Touchable
            aria-label="Notepad"
            style={styles.centered}
            onPress={() => drawings.showNotepad(true)}
          >
            <Icon name="clipboard-outline" size={21} color="stripText" />
          </Touchable>
          <PinButton mark={mark} onStrip />
        </View>
        <Readings inOneRow={inOneRow} />
      </View>
      {isGuided && (
        <View style={styles.guidance}>
          <ActivePointRow onPlate />
        </View>
      )}
    </Glass>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  guidance: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.stripHairline },
  title: { gap: space.md, paddingLeft: space.lg, paddingVertical: space.xs },
  readings: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 3,
    borderColor: colors.stripHairline,
  },
  below: { borderTopWidth: StyleSheet.hairlineWidth },
  beside: { columnGap: space.lg, borderLeftWidth: StyleSheet.hairlineWidth },
  inLine: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.xs,
  },
}));
