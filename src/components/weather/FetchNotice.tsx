import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { useServices } from '@/hooks/useServices';
import type { FetcherName } from '@/hooks/useWeather';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

/** Says why what follows is not being refreshed. Offline is normal in flight, so it is quiet. */
export function FetchNotice({ of }: { of: FetcherName }): ReactNode {
  const styles = useStyles();
  const fetcher = useServices().weather.fetchers[of];
  const { online, problem, pending } = useStore(fetcher.status);
  if (online && !problem) return null;
  const color = online ? 'caution' : 'secondary';
  return (
    <View role="status" style={[styles.notice, online && styles.failed]}>
      <Icon name={online ? 'alert-circle' : 'cloud-offline'} size={18} color={color} />
      <Text variant="detail" weight="medium" color={color} style={styles.words}>
        {online ? `${problem}.` : 'Offline. Showing what was last received.'}
      </Text>
      {online && (
        <Button
          look="plain"
          tone="caution"
          label="Retry"
          disabled={pending.size > 0}
          onPress={() => void fetcher.refresh()}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.row,
    backgroundColor: colors.neutralWash,
  },
  failed: { backgroundColor: colors.cautionWash },
  words: { flex: 1, paddingHorizontal: space.sm, paddingVertical: 10 },
}));
