import type { ReactNode } from 'react';
import { CHART_TARGET } from '@/constants/layout';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { useNavigator } from '@/hooks/useNavigator';
import { Glass } from '../common/Glass';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

function Shortcut({
  label,
  icon,
  onPress,
}: {
  label: string;
  icon: IconName;
  onPress: () => void;
}): ReactNode {
  return (
    <Touchable aria-label={label} style={useStyles().shortcut} onPress={onPress}>
      <Icon name={icon} color="accent" />
      <Text variant="label" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

export function Dock(): ReactNode {
  const styles = useStyles();
  const { openPage, showPlates } = useNavigator();
  return (
    <Glass corner="round" role="navigation" aria-label="Dock" style={styles.dock}>
      <Touchable aria-label="Search" style={styles.search} onPress={() => openPage('Search')}>
        <Icon name="search" color="secondary" />
        <Text variant="row" color="secondary" numberOfLines={1}>
          Search
        </Text>
      </Touchable>
      <Shortcut label="Nearest" icon="navigate" onPress={() => openPage('Nearest')} />
      <Shortcut label="Plates" icon="document-text" onPress={() => showPlates()} />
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
  shortcut: {
    minWidth: 70,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.accentWash,
  },
}));
