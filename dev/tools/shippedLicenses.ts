import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { License } from '@/components/help/LicenseList';

export const LICENSES_FILE = 'src/components/help/licenses.json';

const read = (...path: string[]): string => readFileSync(join(...path), 'utf8');

/** The dependencies that the app's own code names. */
function shippedPackages(): string[] {
  const source = ['app', 'src']
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true, encoding: 'utf8' })
        .filter((file) => /\.tsx?$/.test(file))
        .map((file) => read(folder, file)),
    )
    .concat(read('index.ts'))
    .join('');
  return Object.keys(JSON.parse(read('package.json')).dependencies).filter((name) =>
    new RegExp(`(from |require\\()'${name}['/]`).test(source),
  );
}

/** Joins the lines of each paragraph, so that a phone can wrap them itself. */
const reflow = (text: string): string =>
  text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');

export function shippedLicenses(): License[] {
  const byText = new Map<string, License>();
  for (const name of shippedPackages()) {
    const folder = join('node_modules', name);
    const {
      license = 'Its own license',
      author,
      homepage,
    } = JSON.parse(read(folder, 'package.json'));
    const files = readdirSync(folder)
      .filter((file) => /^licen[cs]e/i.test(file))
      .sort();
    const text =
      reflow(files.map((file) => read(folder, file)).join('\n\n')) ||
      `By ${(author.name ?? author).replace(/ [<(].*/, '')}, under the ${license} license: ${homepage}`;
    const packages = [...(byText.get(text)?.packages ?? []), name];
    byText.set(text, { packages, name: license.replace(/[()]/g, ''), text });
  }
  return [...byText.values()];
}
