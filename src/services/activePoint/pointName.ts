import type { ActivePoint } from '@/models/activePoint';
import { formatLatLon } from '@/utils/format';

export const pointName = (point: ActivePoint): string => point.label ?? formatLatLon(point);
