import { titleCase } from '../../../backend/pipeline/database/wording';

test.each([
  'DFW',
  'HCF Approach',
  'Eareckson AS',
  'Cape Lisburne LRRS',
  'Fort Worth NAS JRB (Carswell Fld)',
  'Oak Grove MCOLF',
  'MBS Intl',
  'SoCal',
  'St Louis Rgnl',
  'Flying 7H Ranch',
  'East 34th Street',
  "Chicago O'Hare Intl",
  'Ely Muni',
])('%s gets its letter case back from capitals', (name) => {
  expect(titleCase(name.toUpperCase())).toBe(name);
});
