import { readdirSync, readFileSync } from 'node:fs';
import { posix as path } from 'node:path';
import ts from 'typescript';

const NOT_SOURCE = ['node_modules', 'dist', 'public', '.expo'];

function sourcesIn(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true }).flatMap((entry) => {
    const file = path.join(folder, entry.name);
    if (entry.isDirectory()) return NOT_SOURCE.includes(entry.name) ? [] : sourcesIn(file);
    return /\.tsx?$/.test(file) ? file : [];
  });
}

const files = new Set(['app', 'src', 'backend', 'dev'].flatMap(sourcesIn));

const imports = [...files].flatMap((file) =>
  ts.preProcessFile(readFileSync(file, 'utf8')).importedFiles.flatMap(({ fileName }) => {
    const stem = fileName.startsWith('.')
      ? path.join(path.dirname(file), fileName)
      : fileName.replace(/^@\//, 'src/');
    const target = ['.ts', '.tsx', '/index.ts'].map((end) => stem + end).find((f) => files.has(f));
    return target ? [[file, target]] : [];
  }),
);

function circlesIn(edges: string[][]): string[] {
  const circles: string[] = [];
  const cleared = new Set<string>();
  function visit(node: string, trail: string[]): void {
    if (cleared.has(node)) return;
    if (trail.includes(node)) {
      circles.push([...trail.slice(trail.indexOf(node)), node].join(' → '));
      return;
    }
    for (const [from, to] of edges) if (from === node) visit(to, [...trail, node]);
    cleared.add(node);
  }
  for (const [from] of edges) visit(from, []);
  return [...new Set(circles)];
}

test('no file imports itself by way of others, even for a type', () => {
  expect(imports.length).toBeGreaterThan(files.size);
  expect(circlesIn(imports)).toEqual([]);
});

describe('between component folders', () => {
  const edges = imports
    .filter((ends) => ends.every((file) => file.startsWith('src/components/')))
    .map((ends) => ends.map((file) => file.split('/')[2]))
    .filter(([from, to]) => from !== to);

  test('imports run one way', () => {
    expect(circlesIn(edges)).toEqual([]);
    expect(circlesIn([...edges, ['surface', 'map']])).not.toEqual([]);
  });

  test('nothing imports the map screen, and the shared parts import no feature', () => {
    const isShared = (folder: string) => folder === 'common' || folder === 'surface';
    expect(edges.filter(([from, to]) => to === 'map' || (isShared(from) && !isShared(to)))).toEqual(
      [],
    );
  });
});
