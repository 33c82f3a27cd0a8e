import { MINUTE_MS } from '@/constants/units';
import type { OwnshipService } from '../../ownship/ownshipService';
import type { AlertRule } from '../rule';

const TOLERANCE_MS = 10 * MINUTE_MS;
const MESSAGE = 'The phone’s clock disagrees with GPS time, so ages and expiry may be wrong';

export function clockRule({ ownship }: { ownship: Pick<OwnshipService, 'store'> }): AlertRule {
  return {
    kind: 'clock',
    check() {
      const { fix, lastKnown } = ownship.store.getState();
      if (!fix || !lastKnown || fix.source === 'simulator') return [];
      const disagrees = Math.abs(fix.at - lastKnown.receivedAt) > TOLERANCE_MS;
      return disagrees ? [{ id: 'wrong', level: 'notice', message: MESSAGE }] : [];
    },
  };
}
