import type { ReportList } from '@/models/weather';
import type { AdvisoryProduct } from './advisoryBook';

export const PRODUCTS = {
  notams: 8,
  airmet: 11,
  sigmet: 12,
  gairmet: 14,
  cwa: 15,
  textWeather: 413,
} as const;

export const RADAR_PRODUCTS = { regional: 63, national: 64 } as const;

/** 18 and 19 have no published description. They have been seen to carry TFRs in the form of 8. */
export const NOTICE_PRODUCTS = [PRODUCTS.notams, 18, 19];

export const ADVISORY_PRODUCTS: Partial<Record<number, AdvisoryProduct>> = {
  [PRODUCTS.airmet]: 'airmet',
  [PRODUCTS.sigmet]: 'sigmet',
  [PRODUCTS.gairmet]: 'gairmet',
  [PRODUCTS.cwa]: 'cwa',
};

export const LISTED_FEEDS: Partial<Record<number, ReportList['feed']>> = {
  ...Object.fromEntries(NOTICE_PRODUCTS.map((product) => [product, 'tfrs'])),
  [PRODUCTS.sigmet]: 'sigmets',
  [PRODUCTS.gairmet]: 'gairmets',
  [PRODUCTS.cwa]: 'cwas',
};
