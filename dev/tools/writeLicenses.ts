import { writeFileSync } from 'node:fs';
import { LICENSES_FILE, shippedLicenses } from './shippedLicenses';

writeFileSync(LICENSES_FILE, `${JSON.stringify(shippedLicenses(), null, 2)}\n`);
