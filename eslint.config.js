const js = require('@eslint/js');
const prettier = require('eslint-config-prettier');
const importPlugin = require('eslint-plugin-import');
const hooks = require('eslint-plugin-react-hooks');
const unusedImports = require('eslint-plugin-unused-imports');
const globals = require('globals');
const typescript = require('typescript-eslint');

// Besides itself, constants/ and types/, each folder may import these.
const ARROWS = {
  app: ['components', 'hooks', 'store', 'rules', 'utils'],
  components: ['hooks', 'store', 'rules', 'utils'],
  hooks: ['store', 'tasks', 'services', 'rules', 'utils'],
  store: ['tasks', 'services', 'rules', 'utils'],
  tasks: ['rules', 'utils'],
  services: ['rules', 'utils'],
  rules: ['utils'],
  utils: [],
  constants: [],
  types: [],
};
const LAYERS = Object.keys(ARROWS);
const SHARED = ['constants', 'types'];

const zones = [
  ...LAYERS.map(target => ({
    target,
    from: LAYERS.filter(
      layer => ![target, ...SHARED, ...ARROWS[target]].includes(layer),
    ),
  })),
  {target: 'components/common', from: ['store', 'rules']},
  {target: 'components/common', from: 'components', except: ['./common']},
  {
    target: 'components/common',
    from: 'hooks',
    except: ['./common/usePalette.ts'],
  },
];

module.exports = typescript.config(
  {
    ignores: [
      'dist',
      'dist-phones',
      'ios',
      'android',
      '.expo',
      'test-results',
      '*.d.ts',
    ],
  },
  js.configs.recommended,
  {files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended]},
  {
    plugins: {
      import: importPlugin,
      'react-hooks': hooks,
      'unused-imports': unusedImports,
    },
    settings: {
      'import/resolver': {typescript: true},
      'import/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
      'import/extensions': ['.ts', '.tsx'],
      'import/internal-regex': '^@/',
    },
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'unused-imports/no-unused-imports': 'error',
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-restricted-paths': ['error', {zones}],
      'import/order': [
        'error',
        {
          groups: [['builtin'], 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: {order: 'asc'},
        },
      ],
    },
  },
  {
    files: LAYERS.map(layer => `${layer}/**/*.{ts,tsx}`),
    rules: {
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    // The video encoder's page is the one service that must be mounted.
    files: ['components/video/EncoderHost.tsx'],
    rules: {'import/no-restricted-paths': 'off'},
  },
  {
    files: ['rules/**', 'tasks/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            'react',
            'react-*',
            '@react-*',
            'expo',
            'expo-*',
            '@expo/*',
            '@shopify/*',
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        ...[
          'MemberExpression[object.name="Date"][property.name="now"]',
          'NewExpression[callee.name="Date"][arguments.length=0]',
        ].map(selector => ({
          selector,
          message: 'Take the time as an argument.',
        })),
      ],
    },
  },
  {
    files: ['**/*.{js,jsx,mjs}'],
    languageOptions: {
      parserOptions: {ecmaFeatures: {jsx: true}},
      globals: globals.node,
    },
  },
  {
    files: ['__tests__/**'],
    languageOptions: {parser: typescript.parser, globals: globals.jest},
    rules: {'react-hooks/rules-of-hooks': 'off'},
  },
  {
    files: ['e2e/**', 'bench/**'],
    // Playwright reads a fixture's needs from its first parameter, even if empty.
    languageOptions: {globals: globals.browser},
    rules: {'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off'},
  },
  prettier,
);
