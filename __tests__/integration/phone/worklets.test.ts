import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { parseSync, transformSync, traverse } from '@babel/core';

// In a browser a worklet is a plain function. On a phone it runs on another thread, with copies of
// what it names, taken where it is declared. This reads what the Babel plugin made of each one.

const WORKLET_LIBRARIES = ['react-native-reanimated', 'react-native-worklets'];
const SOURCE = new Map(
  ['app', 'src']
    .flatMap((root) =>
      readdirSync(root, { recursive: true }).map((name) => resolve(root, `${name}`)),
    )
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => [file, readFileSync(file, 'utf8')]),
);
const programs = new Map();

function compile(filename, text = SOURCE.get(filename)) {
  if (programs.has(text)) return programs.get(text);
  const options = { filename, configFile: false, presets: ['@babel/preset-typescript'] };
  const plugins = [['react-native-worklets/plugin', { disableSourceMaps: true }]];
  const { code } = transformSync(text, { ...options, plugins });
  traverse(parseSync(code, options), { Program: (path) => void programs.set(text, path) });
  return programs.get(text);
}

const isFactory = (path) => path.isFunctionExpression() && /Factory$/.test(path.node.id?.name);

function isPlainFunction(file, { path }, isCalled) {
  if (path.isVariableDeclarator()) return path.get('init').isFunction();
  if (!path.parentPath.isImportDeclaration()) return path.isFunction();
  const from = path.parent.source.value;
  if (!/^(\.|@\/)/.test(from)) return isCalled && !WORKLET_LIBRARIES.includes(from);
  const stem = from.startsWith('.') ? join(dirname(file), from) : resolve('src', from.slice(2));
  const home = [`${stem}.ts`, `${stem}.tsx`].find((name) => SOURCE.has(name));
  return isPlainFunction(home, compile(home).scope.getBinding(path.node.imported.name), isCalled);
}

function faultOf(file, factory, use) {
  const { name } = use.node;
  const { scope, kind } = use.scope.getBinding(name) ?? {};
  if (scope !== factory.scope || kind !== 'param' || use.scope === scope) return null;
  const captured = factory.parentPath.scope.getBinding(name);
  if (!captured) return 'is not a global of the UI thread';

  const runsWithIt =
    captured.scope.getFunctionParent() === factory.parentPath.scope.getFunctionParent();
  if (runsWithIt && captured.path.node.start > factory.node.start) return 'is declared too late';
  if (use.findParent((path) => path.listKey === 'params')) return 'is a default parameter';
  if (use.key === 0 && use.parent.callee?.name === 'scheduleOnRN') return null;
  return isPlainFunction(file, captured, use.key === 'callee') ? 'is not a worklet' : null;
}

function review(file, text?) {
  const faults = [];
  let worklets = 0;
  compile(file, text).traverse({
    Function(path) {
      const isPainter = path.node.params.map(({ name }) => name).join() === 'canvas,frame';
      if (isPainter && !path.findParent(isFactory)) faults.push('a painter is not a worklet');
      if (!isFactory(path)) return;
      worklets++;
      path.traverse({
        ReferencedIdentifier(use) {
          const fault = faultOf(file, path, use);
          if (fault) faults.push(`${use.node.name} ${fault}`);
        },
      });
    },
  });
  return { file, faults, worklets };
}

test('every worklet of the app can run on the UI thread', () => {
  const reviews = [...SOURCE]
    .filter(([, text]) => /worklet|reanimated|Gesture\.|canvas, frame/.test(text))
    .map(([file]) => review(file));
  expect(reviews.filter(({ faults }) => faults.length > 0)).toEqual([]);
  expect(reviews.reduce((sum, { worklets }) => sum + worklets, 0)).toBeGreaterThan(50);
});

test.each([
  [
    'half is not a worklet',
    `const half = (n) => n / 2; function f(all) { 'worklet'; all.map(half); }`,
  ],
  [
    'groupBy is not a worklet',
    `import { groupBy } from '@/utils/groupBy'; scheduleOnUI(() => groupBy());`,
  ],
  [
    'shallow is not a worklet',
    `import { shallow } from 'zustand/shallow'; scheduleOnUI(() => shallow());`,
  ],
  ['g is declared too late', `function f() { 'worklet'; g(); } function g() { 'worklet'; }`],
  ['GAP is a default parameter', `const GAP = 2; function f(gap = GAP) { 'worklet'; }`],
  ['a painter is not a worklet', `const paint = (canvas, frame) => canvas.scale(frame.scale, 1);`],
])('the review finds that %s', (fault, text) => {
  expect(review(resolve('src/example.ts'), text).faults).toEqual([fault]);
});
