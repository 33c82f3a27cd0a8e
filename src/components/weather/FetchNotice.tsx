import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { useServices } from '@/hooks/useServices';
import { type FetcherName, useWeatherNow } from '@/hooks/useWeather';
import { type SourceChecks, sourceNotice } from '@/services/weather/sourceNotice';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const ICONS = { failed: 'alert-circle', adsb: 'radio', offline: 'cloud-offline' } as const;

interface FetchNoticeProps {
  of: FetcherName;
  /** The state of each kind of report that follows. */
  checks: SourceChecks;
}

/** Says why what follows is not being refreshed. Offline is normal in flight, so it is quiet. */
export function FetchNotice({ of, checks }: FetchNoticeProps): ReactNode {
  const styles = useStyles();
  const { fetchers, adsbStore } = useServices().weather;
  const fetcher = fetchers[of];
  const status = useStore(fetcher.status);
  const notice = sourceNotice(status, checks, useStore(adsbStore).heardAt, useWeatherNow());
  if (!notice) return null;
  const hasFailed = notice.kind === 'failed';
  const color = hasFailed ? 'caution' : 'secondary';
  return (
    <View role="status" style={[styles.notice, hasFailed && styles.failed]}>
      <Icon name={ICONS[notice.kind]} size={18} color={color} />
      <Text variant="detail" weight="medium" color={color} style={styles.words}>
        {notice.message}
      </Text>
      {hasFailed && (
        <Button
          look="plain"
          tone="caution"
          label="Retry"
          disabled={status.pending.size > 0}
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
