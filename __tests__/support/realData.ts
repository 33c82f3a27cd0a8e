import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

const ROOT = resolve(process.env.REAL_DATA_DIR || '../shared/data');

export const hasRealData = existsSync(ROOT);

if (!hasRealData && process.env.REQUIRE_REAL_DATA) throw new Error(`${ROOT} is missing`);

export const realData = (...path: string[]) => join(ROOT, ...path);

/** A Jest suite on real files, reported as skipped without them. */
export function describeOnRealData(title: string, suite: () => void) {
  if (hasRealData) describe(title, suite);
  else test.skip(`${title} (needs REAL_DATA_DIR)`, () => {});
}
