const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// The features that each feature may import, besides itself.
const FEATURE_IMPORTS = {
  attachments: [],
  choosers: [],
  calendar: ['choosers'],
  event: ['calendar', 'choosers'],
  recurrence: ['choosers'],
  search: ['calendar'],
  settings: [],
};

// What each path may import, besides itself and packages.
const ALLOWED_IMPORTS = {
  'index.js': ['App.js', 'util'],
  dev: ['App.js', 'util'],
  'App.js': ['screens', 'components/ui', 'context', 'util/store'],
  screens: ['components', 'context', 'util/core'],
  'components/ui': ['context/ThemeContext.js', 'context/tokens.js'],
  context: ['util/core'],
  'util/store': ['util/core'],
  'util/http': ['util/core'],
  'util/device': ['util/core'],
  'util/core': [],
};
for (const [feature, others] of Object.entries(FEATURE_IMPORTS)) {
  const components = ['ui', ...others].map((name) => `components/${name}`);
  ALLOWED_IMPORTS[`components/${feature}`] = [...components, 'context', 'util/core'];
}

const importZones = Object.entries(ALLOWED_IMPORTS).map(([target, allowed]) => ({
  target,
  from: '.',
  except: [target, target === 'util/core' ? 'node_modules/dayjs' : 'node_modules', ...allowed],
}));

const HERMES_RESTRICTIONS = [
  {
    selector: "CallExpression[callee.property.name='tz'][callee.object.name!='dayjs']",
    message: 'The instance method tz() parses toLocaleString, which fails on Hermes.',
  },
  {
    selector: 'CallExpression[callee.property.name=/^(toSorted|groupBy)$/]',
    message: 'This built-in is not available in every Hermes version.',
  },
];

const PURITY_RESTRICTIONS = [
  "NewExpression[callee.name='Date'][arguments.length=0]",
  "CallExpression[callee.name='dayjs'][arguments.length=0]",
  "MemberExpression[object.name='Date'][property.name='now']",
  "MemberExpression[object.name='Math'][property.name='random']",
].map((selector) => ({ selector, message: 'util/core takes the time and new ids as arguments.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    rules: {
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/no-unresolved': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-restricted-syntax': ['error', ...HERMES_RESTRICTIONS],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['util/core/**'],
    rules: { 'no-restricted-syntax': ['error', ...HERMES_RESTRICTIONS, ...PURITY_RESTRICTIONS] },
  },
  {
    files: ['**/*.config.js', '{bench,plugins,scripts,test}/**/*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**/*.js'],
    ignores: ['test/browser/**'],
    languageOptions: { globals: { ...globals.jest, setProcessZone: 'readonly' } },
  },
]);
