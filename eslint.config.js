const { readdirSync } = require('node:fs');
const path = require('node:path');

const reactNativeConfig = require('@react-native/eslint-config/flat');
const { createNodeResolver, importX } = require('eslint-plugin-import-x');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

/** From top to bottom. A layer imports only from the layers below it. */
const LAYERS = [
  ['src/app'],
  ['src/features'],
  ['src/components', 'src/hooks'],
  ['src/theme'],
  ['src/atoms'],
  ['src/core'],
  ['src/models'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'A layer imports only from the layers below it.',
}));

const featureZones = readdirSync(path.join(__dirname, 'src/features')).map(
  feature => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [`./${feature}`],
    message: 'Features share atoms and route names, not imports.',
  }),
);

const releaseZone = {
  target: ['src', 'index.js'],
  from: ['dev', 'test', 'tools'],
  message: 'Release code must not import development code.',
};

module.exports = [
  {
    ignores: [
      'android/',
      'build/',
      'coverage/',
      'ios/',
      'playwright-report/',
      'test-results/',
      '**/*.generated.*',
    ],
  },
  ...reactNativeConfig,
  {
    plugins: { 'import-x': importX, 'simple-import-sort': simpleImportSort },
    settings: {
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] }),
      ],
    },
    rules: {
      curly: 'error',
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [...layerZones, ...featureZones, releaseZone],
        },
      ],
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: {
      parserOptions: {
        project: './tsconfig.tooling.json',
        tsconfigRootDir: __dirname,
      },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': [
        'error',
        { ignoreVoid: false },
      ],
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['{src,dev,tools}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
];
