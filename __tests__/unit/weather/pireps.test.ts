import { decodePirep } from '@/utils/weather/pirep';
import { isInBand, pirepMark, pirepSummary } from '@/utils/weather/pirepSummary';

const pirep = (fields: string, type = 'UA') => decodePirep(`SEA ${type} /OV SEA/TM 1730/${fields}`);

test.each([
  ['FL045/TP B737/RM LLWS +/- 30KTS RWY 22', 'Wind shear +/- 30KTS RWY 22', 'windShear'],
  ['FL067/TP C172/TB MOD/RM LLWS +/-10KT', 'Wind shear +/-10KT · Turbulence MOD', 'windShear'],
  [
    'FL022 /TB SEV /RM UDDS 500FT PER MINUTE',
    'Up and downdrafts 500FT PER MINUTE · Turbulence SEV',
    'turbulence',
  ],
  ['FL030/TB NEG/RM FLOCK OF GEESE', 'Turbulence NEG · FLOCK OF GEESE', 'other'],
])('the urgent report %s is summed up with its remarks', (fields, summary, hazard) => {
  const urgent = pirep(fields, 'UUA');
  expect([pirepSummary(urgent), pirepMark(urgent).hazard]).toEqual([summary, hazard]);
});

test.each([
  ['TB CONS LGT OCNL MOD CHOP', 'turbulence', 2],
  ['TB MODERATE-SEVERE/IC LGT RIME', 'turbulence', 3],
  ['TB LGT/IC TRACE RIME', 'icing', 1],
  ['TB NEG 080 LGT BLO 050', 'turbulence', 1],
  ['TB SMOOTH/RM NO LLWS', 'turbulence', 0],
  ['SK OVC010-TOP030', 'other', 0],
])('%s is marked as %s of strength %i', (fields, hazard, severity) => {
  expect(pirepMark(pirep(fields))).toEqual({ hazard, severity });
});

test.each([
  ['FL045/TB LGT', 'low'],
  ['FL4500/TB LGT', 'low'],
  ['FL100', 'low,middle'],
  ['FL350/WV 270100KT', 'high'],
  ['FL200/IC MOD RIME 080-120', 'low,middle,high'],
  ['FLDURD/SK OVC010', 'low'],
  ['FLUNKN/TB MOD', 'low,middle,high'],
])('%s is in the bands %s', (fields, bands) => {
  expect(['low', 'middle', 'high'].filter((band) => isInBand(pirep(fields), band)).join()).toBe(
    bands,
  );
});
