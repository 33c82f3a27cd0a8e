import type { ReactNode } from 'react';
import { useSourceCheck } from '@/hooks/useWeather';
import type { LatLon } from '@/models/geo';
import { FetchNotice } from './FetchNotice';

/** Stands above the METARs and TAFs of these places. */
export function ReportsNotice({ places }: { places: LatLon[] }): ReactNode {
  const metars = useSourceCheck('metars', places);
  const tafs = useSourceCheck('tafs', places);
  return <FetchNotice of="stations" checks={{ metars, tafs }} />;
}
