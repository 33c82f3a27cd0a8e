import type { ReactNode } from 'react';
import { useWeatherNow } from '@/hooks/useWeather';
import type { HeldNotam } from '@/services/weather/heldNotam';
import { notamBody } from '@/utils/weather/notamGroups';
import { formatExtent, formatStatus, tfrTitle } from '@/utils/weather/noticeWording';
import { nextSpan } from '@/utils/weather/schedule';
import { ringBounds, ringsOf } from '@/utils/weather/tfrAreas';
import { Text } from '../../common/Text';
import { AgeLine } from '../AgeLine';
import { NoticeRow } from './NoticeRow';
import { TfrBadge, TfrText } from './tfrParts';

const PREVIEW_LENGTH = 200;
/** Most national notices open alike, and differ only after these words. */
const STOCK_OPENING = /^(?:(?:SECURITY|SPECIAL|INSTRUCTIONS|\(SSI\)|FOR)[\s.,]+)+/;

export function TfrRow({ tfr, away }: { tfr: HeldNotam; away?: string }): ReactNode {
  const now = useWeatherNow();
  return (
    <NoticeRow
      title={tfrTitle(tfr)}
      badge={<TfrBadge tfr={tfr} />}
      onMap={
        tfr.shape && {
          focus: { bounds: ringBounds(ringsOf(tfr).flat()) },
          card: { kind: 'tfr', id: tfr.id },
        }
      }
      text={<TfrText tfr={tfr} />}
    >
      {tfr.shape ? (
        <>
          <Text variant="detail">{`${away} · ${formatExtent(tfr)}`}</Text>
          <Text variant="detail">{formatStatus(nextSpan(tfr, now), now)}</Text>
        </>
      ) : (
        <Text variant="caption" numberOfLines={2}>
          {notamBody(tfr).replace(STOCK_OPENING, '').slice(0, PREVIEW_LENGTH)}
        </Text>
      )}
      <AgeLine event={`${tfr.id} · Confirmed`} at={tfr.confirmedAt} source={tfr.source} />
    </NoticeRow>
  );
}
