import { PARTS } from './parts/parts';
import { NASR, type PartCounts } from './rowCounts';

/** What a first build is judged by, since it has no earlier edition. */
export const NATIONAL_COUNTS: PartCounts = {
  // February 2026.
  [NASR]: {
    APT_BASE: 19_606,
    APT_RWY: 23_431,
    APT_RWY_END: 40_344,
    APT_ATT: 18_227,
    APT_CON: 39_291,
    APT_RMK: 90_383,
    ATC_BASE: 3612,
    ATC_RMK: 3156,
    AWOS: 2642,
    CLS_ARSP: 961,
    FIX_BASE: 69_983,
    FRQ: 40_643,
    // 1,649, less the VORs and NDBs that the FAA is retiring year by year.
    NAV_BASE: 1200,
    WXL_SVC: 10_656,
  },
  ...Object.fromEntries(PARTS.map(({ name, nationalCounts }) => [name, nationalCounts])),
};
