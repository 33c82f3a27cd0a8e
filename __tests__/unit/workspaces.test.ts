import { readdirSync, readFileSync } from 'node:fs';
import { buildSync } from 'esbuild';

const manifest = (path: string) => JSON.parse(readFileSync(path, 'utf8'));
const [app, backend] = ['package.json', 'backend/package.json'].map(manifest);

/** The packages that these files load when they run, by way of the project's other files too. */
function packagesOf(entryPoints: string[]) {
  const { metafile } = buildSync({
    entryPoints,
    bundle: true,
    platform: 'node',
    packages: 'external',
    external: ['./assets/*'],
    metafile: true,
    write: false,
    outdir: 'unused',
    logLevel: 'error',
  });
  const names = Object.values(metafile.outputs)
    .flatMap(({ imports }) => imports)
    .flatMap(({ path }) => /^(?!node:)(@[\w-]+\/)?\w[\w.-]*/.exec(path)?.[0] ?? []);
  return [...new Set(names)];
}

test("a host's install holds all that the backend loads, and nothing of the phone's", () => {
  const sources = readdirSync('backend', { recursive: true, encoding: 'utf8' })
    .filter((file) => /^(?!node_modules).*(?<!\.d)\.ts$/.test(file))
    .map((file) => `backend/${file}`);
  const declared = Object.keys(backend.dependencies);
  const loaded = packagesOf(sources);
  expect(loaded).toContain('fastify');
  expect(loaded.filter((name) => !declared.includes(name))).toEqual([]);
  expect(declared.filter((name) => /react|expo/.test(name))).toEqual([]);
});

test("the app depends on a library of the backend's only if it loads it too", () => {
  const loaded = packagesOf(['index.ts']);
  const shared = Object.keys(app.dependencies).filter((name) => name in backend.dependencies);
  expect(shared).toContain('zod');
  expect(shared.filter((name) => !loaded.includes(name))).toEqual([]);
});

// With two versions npm would put the backend's where a host's src/utils cannot find it.
test('both manifests name one version of each library, and of Node', () => {
  const ofApp = { ...app.dependencies, ...app.devDependencies };
  expect({ ...backend.dependencies, ...ofApp }).toMatchObject(backend.dependencies);
  expect(backend.engines).toEqual(app.engines);
});
