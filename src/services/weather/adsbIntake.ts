import type { Advisory } from '@/models/advisories';
import type { Clock } from '@/models/ports';
import type { Notam, ReportList, WeatherReport } from '@/models/weather';
import { boundsAround } from '@/utils/bounds';
import { reportKey } from '@/utils/weather/merge';
import type { DatabaseService } from '../database/databaseService';
import type { AdsbReception } from './adsbReception';
import type { AdvisoryCache } from './advisories/advisoryCache';
import { hold } from './heldNotam';
import type { NotamCache } from './notamCache';
import { placeOf } from './placeReports';
import type { ReportCache } from './reportCache';
import type { TfrCache } from './tfrCache';

/** Where ADS-B hands in what it hears. Repeats are cheap, and confirm what is held. */
export interface WeatherIntake {
  receiveReport(report: WeatherReport): void;
  receiveNotam(notam: Notam): void;
  cancelNotam(id: string): void;
  receiveAdvisory(advisory: Advisory): void;
  cancelAdvisory(id: string): void;
  receiveList(list: ReportList): void;
}

interface Caches {
  reports: ReportCache;
  notams: NotamCache;
  tfrs: TfrCache;
  advisories: AdvisoryCache;
  reception: AdsbReception;
}

/** Half the side of a box that lies within a station's range, corners and all. */
const BOX_SHARE = 0.68;

export function createAdsbIntake(
  { clock, database }: { clock: Clock; database: Pick<DatabaseService, 'all'> },
  { reports, notams, tfrs, advisories, reception }: Caches,
): WeatherIntake {
  return {
    receiveReport(report) {
      reception.noteHeard();
      const needsPlace = (report.kind === 'pirep' || report.kind === 'winds') && !report.place;
      if (!needsPlace || reports.store.getState().get(reportKey(report))?.place)
        return reports.hear(report);
      placeOf(database.all, report).then(
        (place) => reports.hear({ ...report, place }),
        () => reports.hear(report),
      );
    },
    receiveNotam(notam) {
      reception.noteHeard();
      (notam.isTfr ? tfrs : notams).hear(hold(notam, clock.now()));
    },
    cancelNotam(id) {
      tfrs.cancel(id);
      notams.cancel(id);
    },
    receiveAdvisory(advisory) {
      reception.noteHeard();
      advisories.hear(advisory);
    },
    cancelAdvisory: advisories.cancel,
    receiveList(list) {
      const { feed, station, rangeNm, listedAt, isCutShort, missing } = list;
      if (feed === 'tfrs') return reception.noteTfrList(list);
      if (isCutShort || missing.length > 0) return;
      const bounds = boundsAround(station, BOX_SHARE * rangeNm);
      advisories.hear({ feed, area: { bounds, confirmedAt: listedAt } });
    },
  };
}
