const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const oneIdeaATest = require('./tests/eslint.rules');

const app = ['App.tsx', 'index.ts', 'src/**/*.{ts,tsx}', 'domain/**/*.ts', 'modules/**/*.ts'];
const product = [...app, 'functions/src/**/*.ts'];

const appLayers = [
  ['src/navigation'],
  ['src/screens'],
  ['src/components', 'src/hooks'],
  ['src/context'],
  ['src/data', 'src/services'],
  ['src/i18n', 'src/theme'],
];

const serverLayers = [
  'dispatch',
  'accounts',
  'upgrade',
  'family',
  'export',
  'events',
  'dinners',
  'chores',
  'calendar',
  'premium',
  'lists',
  'wallet',
  'chats',
  'links',
  'gifts',
  'reminders',
  'push',
  'core',
  'gateways',
  'database',
].map((folder) => [`functions/src/${folder}`]);

/** A layer imports only from itself and from those after it. */
function oneWay(layers) {
  return layers
    .slice(1)
    .map((target, index) => ({ target, from: layers.slice(0, index + 1).flat() }));
}

const zones = [
  ...oneWay(appLayers),
  ...oneWay(serverLayers),
  { target: ['src/navigation', 'src/components'], from: 'src/data' },
  {
    target: 'src/screens',
    from: ['src/data', 'src/context/useLive.ts', 'src/context/MemberDataContext.tsx'],
    message: 'Screens reach data through hooks.',
  },
  { target: ['domain', 'functions'], from: ['src', 'modules'] },
  { target: ['domain', 'src'], from: 'functions/src' },
  { target: ['App.tsx', 'index.ts', 'src', 'domain', 'functions'], from: 'dev' },
  {
    target: ['App.tsx', 'index.ts', 'src', 'domain', 'functions', 'dev'],
    from: ['tests', 'bench'],
  },
];

const message = 'Hermes does not have it, although Node does.';
const missingInHermes = [
  ...['toSorted', 'formatToParts'].map((property) => ({ property, message })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message })),
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property, message })),
];

const hasWords = '/[A-Za-z]{2}/';
const isForReading =
  '/^(aria-label|aria-valuetext|accessibilityHint|action|consequence|detail|hint|label|message|placeholder|question|spokenLabel|submitLabel|text|title)$/';
const words = `:matches(Literal[raw=/^['"].*[A-Za-z]{2}/], TemplateLiteral:has(> TemplateElement[value.raw=${hasWords}]))`;
const placesForWords = [
  'JSXElement > JSXExpressionContainer',
  `JSXAttribute[name.name=${isForReading}]`,
  `JSXAttribute[name.name=${isForReading}] > JSXExpressionContainer`,
  `Property[key.name=${isForReading}]`,
  'CallExpression[callee.name=/^(tell|announce|cheer)$/]',
];
const untranslatedText = [
  ...[
    `JSXText[value=${hasWords}]`,
    ...placesForWords.flatMap((place) => [
      `${place} > ${words}`,
      `${place} > :matches(ConditionalExpression, LogicalExpression) > ${words}`,
    ]),
  ].map((selector) => ({ selector, message: 'Put this text in the catalogues of domain/words.' })),
  {
    selector: 'CallExpression[callee.name="t"]:not(:function CallExpression)',
    message: 'Translate while drawing, as the language can change.',
  },
];

module.exports = defineConfig(
  globalIgnores(['**/lib', '**/.expo', 'dist', 'ios', 'android']),
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // The compiler checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: product,
    extends: [typescript.configs.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: app,
    rules: {
      'no-restricted-globals': ['error', '__DEV__', { name: 'crypto', message }],
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-syntax': [
        'error',
        ...untranslatedText,
        { selector: 'Property[key.name="signDisplay"]', message },
        {
          selector:
            'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer > Literal',
          message: 'React Native draws text only inside <Text>, even a space.',
        },
      ],
    },
  },
  {
    files: app,
    ignores: ['src/data/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['firebase*'] }] },
  },
  {
    files: ['functions/src/**/*.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          property: 'batch',
          message: 'A batch can outgrow a commit. Use `transactOnEach` or `deleteAll`.',
        },
      ],
    },
  },
  oneIdeaATest,
  // A Jest mock's factory cannot use imports.
  { files: ['tests/**', 'bench/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
