/** A layer may import only itself and the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'sheets',
  'components',
  'hooks',
  'state',
  'services',
  'db',
  'domain',
  'theme',
  'utils',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(upperLayer => `./src/${upperLayer}`),
  message: 'Imports must point down the layer list in docs/architecture.md.',
}));

const boundaryZones = [
  {
    target: ['./src', './App.tsx', './index.js'],
    from: ['./dev', './test', './e2e', './bench', './scripts'],
    message: 'Release code must not import development code.',
  },
  {
    target: './src/components',
    from: ['./src/hooks', './src/state', './src/db'],
    message: 'Shared components receive their data through props.',
  },
  {
    target: ['./App.tsx', './dev', './src/!(services)/**', './src/services/*.{ts,tsx}'],
    from: './src/services/native/**',
    message: 'Only index.js may import the native adapters.',
  },
].map(zone => ({ ...zone, from: [zone.from].flat() }));

/** Metro does not tree-shake, so these entry points would add their whole package. */
const barrelImports = [
  { name: 'date-fns', message: 'Import date-fns/<function>.' },
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>.',
  },
  { name: 'jsonc-parser', allowTypeImports: true, message: 'Import jsonc-parser/lib/esm/main.js.' },
];

const nativeOnlyImports = [
  '@dr.pogodin/react-native-fs',
  '@kingstinct/react-native-healthkit',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  'react-native-haptic-feedback',
  'react-native-health-connect',
  'react-native-nitro-sqlite',
  'react-native-share',
].map(name => ({ name, message: 'Only src/services/native may import this library.' }));

const reactImports = ['react', 'react-native'].map(name => ({
  name,
  message: 'src/domain and src/utils are pure TypeScript.',
}));

const networkGlobals = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const globalsMissingFromHermes = ['TextDecoder', 'structuredClone', 'crypto', 'Buffer'];
const browserGlobals = ['window', 'document', 'localStorage'];

function restrictImports(paths) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { paths }] };
}

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['build/', 'coverage/', 'test-results/', '!.eslintrc.js'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'react/react-in-jsx-scope': 'off',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', 'parent', ['sibling', 'index']],
        alphabetize: { order: 'asc', caseInsensitive: true },
      },
    ],
  },
  overrides: [
    {
      files: ['src/**', 'App.tsx', 'index.js', 'dev/**'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        'import/no-restricted-paths': ['error', { zones: [...layerZones, ...boundaryZones] }],
      },
    },
    {
      files: ['{src,dev,bench,scripts}/**/*.{ts,tsx}', 'App.tsx'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['src/**/*.{ts,tsx}', 'App.tsx'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        ...restrictImports([...barrelImports, ...nativeOnlyImports]),
        'no-restricted-globals': [
          'error',
          ...networkGlobals.map(name => ({ name, message: 'The app never uses the network.' })),
          ...globalsMissingFromHermes.map(name => ({ name, message: 'Hermes lacks this.' })),
          ...browserGlobals.map(name => ({ name, message: 'Phones lack this.' })),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: `MemberExpression[object.name=/^global(This)?$/][property.name=/^(${networkGlobals.join('|')})$/]`,
            message: 'The app never uses the network.',
          },
          {
            selector:
              'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
            message: 'Hermes has only Intl.Collator, Intl.DateTimeFormat and Intl.NumberFormat.',
          },
          {
            selector: 'MemberExpression[property.name=/^(toSorted|groupBy|formatRange)$/]',
            message: 'Hermes lacks this.',
          },
          {
            selector: 'ImportSpecifier[imported.name=/^(median|quantile)$/]',
            message: 'This returns undefined on Hermes 0.12. Use quantileSorted.',
          },
          {
            selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
            message: 'Define colours in src/theme/colors.ts.',
          },
        ],
      },
    },
    { files: ['src/theme/colors.ts'], rules: { 'no-restricted-syntax': 'off' } },
    { files: ['src/services/native/**/*.{ts,tsx}'], rules: restrictImports(barrelImports) },
    {
      files: ['src/{domain,utils}/**/*.ts'],
      excludedFiles: ['**/__tests__/**'],
      rules: restrictImports([...barrelImports, ...nativeOnlyImports, ...reactImports]),
    },
    { files: ['test/**'], env: { jest: true } },
  ],
};
