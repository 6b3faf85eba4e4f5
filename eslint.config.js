const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

// Top to bottom. A folder imports only from its own row and the rows below it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['layout', 'modals'],
  ['templates'],
  ['components', 'charts'],
  ['hooks'],
  ['stores', 'context'],
  ['documents'],
  ['services'],
  ['lib'],
  ['i18n', 'locales'],
  ['domain'],
  ['types', 'config'],
];

const APP = ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'];

const importRule = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    {
      paths: ['lucide-react-native', 'date-fns', 'date-fns/locale'].map((name) => ({
        name,
        allowTypeImports: true,
        message: 'Import the one part that you need: the index bundles them all.',
      })),
      patterns: [{ regex: '^[./]+/(dev|test|bench|scripts)/', message: 'The app holds no tooling.' }, ...patterns],
    },
  ],
});

const layerRules = LAYERS.slice(1).map((folders, index) => {
  const above = LAYERS.slice(0, index + 1).flat();
  const patterns = [
    { regex: `^(\\.\\./)+(?!navigation/routes$)(${above.join('|')})/`, message: 'Imports point down the layers.' },
    { regex: 'navigation/routes$', allowTypeImports: index < 2, message: 'Only screens and layout know routes.' },
  ];
  if (folders.includes('domain')) patterns.push({ regex: '^(@?react|@?expo|axios)', message: 'Rules are pure.' });
  return { files: folders.map((folder) => `src/${folder}/**/*.{ts,tsx}`), rules: importRule(...patterns) };
});

const SIDES = 'Use start and end, so that the layout mirrors in Arabic.';
const HERMES = "Hermes, the phones' engine, lacks this.";

module.exports = defineConfig([
  { ignores: ['dist', 'android', 'ios', '**/.expo', 'test-results'] },
  expo,
  {
    // tsc checks these, and far sooner.
    rules: Object.fromEntries(
      ['namespace', 'named', 'default', 'export', 'no-named-as-default', 'no-named-as-default-member'].map((rule) => [
        `import/${rule}`,
        'off',
      ]),
    ),
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.strict.map(({ rules }) => rules)),
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      '@typescript-eslint/array-type': 'off',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: APP,
    rules: {
      ...importRule(),
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(left|right|(margin|padding|border\\w*)(Left|Right)\\w*)$/]', message: SIDES },
        { selector: 'Property[key.name="textAlign"] Literal[value=/^(left|right)$/]', message: SIDES },
        { selector: 'Literal[value="row-reverse"]', message: SIDES },
        { selector: 'MemberExpression[property.name="isRTL"]', message: 'The direction is set once, at the root.' },
        { selector: 'MemberExpression[property.name=/^(formatToParts|RelativeTimeFormat)$/]', message: HERMES },
      ],
    },
  },
  layerRules,
]);
