import type { ReactNode } from 'react';
import { CHART_TARGET } from '@/constants/layout';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { useFlightView } from '@/hooks/useFlightView';
import { useNavigator } from '@/hooks/useNavigator';
import { BarButton } from '../common/BarButton';
import { Glass } from '../common/Glass';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function Dock(): ReactNode {
  const styles = useStyles();
  const { openPage, showPlates } = useNavigator();
  const { sideBySide } = useFlightView();
  return (
    <Glass corner="round" role="navigation" aria-label="Dock" style={styles.dock}>
      <Touchable aria-label="Search" style={styles.search} onPress={() => openPage('Search')}>
        <Icon name="search" color="secondary" />
        <Text variant="row" color="secondary" numberOfLines={1}>
          Search
        </Text>
      </Touchable>
      <BarButton leads label="Nearest" icon="navigate" onPress={() => openPage('Nearest')} />
      {!sideBySide && (
        <BarButton leads label="Plates" icon="document-text" onPress={() => showPlates()} />
      )}
    </Glass>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dock: { flexDirection: 'row', gap: 6, padding: 6 },
  search: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: CHART_TARGET,
    paddingLeft: space.lg,
    borderRadius: radius.round,
    backgroundColor: colors.neutralWash,
  },
}));
