import type { Stadium } from '@/models/weather';

export const SAMPLE_STADIUMS: Stadium[] = [
  { id: 'sample', name: 'Sample Field', lat: 47.67, lon: -122.1 },
];
