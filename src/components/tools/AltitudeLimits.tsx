import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import type { RoutePoint } from '@/models/flightRoute';
import { describeLimits } from '@/services/route/routeWords';
import { DASH } from '@/utils/format';
import { Text } from '../common/Text';

/** A point's published altitude as a plate prints it: a line under a minimum, and over a maximum. */
export function AltitudeLimits({ point }: { point: RoutePoint }): ReactNode {
  const styles = useStyles();
  if (!point.altitude) {
    return (
      <Text variant="detail" weight="semibold" color="stripLabel">
        {point.role === 'MAP' ? 'Mins' : DASH}
      </Text>
    );
  }
  const { minFt, maxFt } = point.altitude;
  return (
    <View accessible role="img" aria-label={describeLimits(point)} style={styles.row}>
      {[...new Set([minFt, maxFt])].map(
        (feet) =>
          feet !== null && (
            <View
              key={feet}
              style={[styles.limit, feet === minFt && styles.min, feet === maxFt && styles.max]}
            >
              <Text variant="row" weight="bold" color="stripText" numeric style={styles.figure}>
                {feet}
              </Text>
            </View>
          ),
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignSelf: 'center', gap: space.xs },
  limit: { borderTopWidth: 2, borderBottomWidth: 2, borderColor: colors.clear },
  min: { borderBottomColor: colors.stripText },
  max: { borderTopColor: colors.stripText },
  figure: { lineHeight: 18 },
}));
