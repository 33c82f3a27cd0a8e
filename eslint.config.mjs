import prettier from 'eslint-config-prettier';
import reactHooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';

// Imports run one way down this list and may skip steps.
const layers = ['components', 'hooks', 'services', 'stores', 'utils', 'constants', 'models'];
const layersAbove = (layer) => layers.slice(0, layers.indexOf(layer)).map((name) => `@/${name}/**`);

const devOnly = ['**/dev/**', '**/__tests__/**'];
const appAndAdapters = ['**/app/**', '@/native/**'];
const platform = ['react', 'react-native*', 'expo*', '@expo/*', '@react-*/*', '@shopify/*'];

const forbid = (files, group, packages = []) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { group: [...group, ...devOnly], message: 'See "Layers" in docs/architecture.md.' },
          ...packages.map((name) => ({ regex: `^${name.replaceAll('*', '.*')}$` })),
        ],
      },
    ],
  },
});

export default typescript.config(
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'dev/public/', 'test-results/'] },
  typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['app/**', 'src/**', 'dev/**'],
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  forbid(['index.ts'], []),
  forbid(['app/**'], ['@/native/**', '**/backend/**']),
  layers.map((layer) =>
    forbid(
      [`src/${layer}/**`],
      [...layersAbove(layer), ...appAndAdapters, '**/backend/**'],
      layers.indexOf(layer) >= layers.indexOf('services') ? platform : [],
    ),
  ),
  forbid(['src/native/**'], [...layersAbove('utils'), '**/app/**', '**/backend/**']),
  forbid(['backend/**'], [...layersAbove('utils'), ...appAndAdapters], platform),
  forbid(
    ['backend/*.ts', 'backend/{server,formats,upstream}/**'],
    [...layersAbove('utils'), ...appAndAdapters, '**/pipeline/**'],
    platform,
  ),
  prettier,
);
