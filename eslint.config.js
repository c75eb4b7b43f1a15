const js = require('@eslint/js');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

const DEVICE_PACKAGES = {
  regex: '^(react|react-redux|react-native(?!-uuid).*|@react-.*|expo.*)$',
  message: 'This layer runs without React and device APIs.',
};

/** Returns the config that forbids the files of `layer` to import the directories in `forbiddenDirectories`. */
function restrictImports(layer, forbiddenDirectories, extraPatterns = []) {
  const directories = [...forbiddenDirectories, 'services', 'dev'].join('|');
  const pattern = {regex: `^(\\.\\./)+(${directories})(/|$)`, message: `js/${layer} must not import this directory.`};
  return {
    files: [`js/${layer}/**/*.js`],
    rules: {'no-restricted-imports': ['error', {patterns: [pattern, ...extraPatterns]}]},
  };
}

const INTERFACE_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'theme'];

module.exports = [
  {ignores: ['android/', 'ios/', 'dist/', '.expo/', 'screenshots/']},
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  reactHooks.configs.flat.recommended,
  {
    languageOptions: {globals: {...globals['shared-node-browser'], require: 'readonly'}},
    settings: {react: {version: 'detect'}},
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-eval': 'error',
      'no-nested-ternary': 'error',
      'no-new-func': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'no-var': 'error',
      'prefer-const': 'error',
      'react/prop-types': 'off',
    },
  },
  {
    files: ['js/**/*.js'],
    languageOptions: {globals: {requestAnimationFrame: 'readonly', cancelAnimationFrame: 'readonly'}},
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'localStorage', 'sessionStorage', 'navigator', 'fetch', 'WebSocket'],
    },
  },
  {
    files: ['js/*.js'],
    rules: {'no-restricted-imports': ['error', {patterns: ['./services/*', '../dev/*']}]},
  },
  restrictImports('core', [...INTERFACE_LAYERS, 'i18n', 'state', 'catalog', 'json'], [DEVICE_PACKAGES]),
  restrictImports('catalog', [...INTERFACE_LAYERS, 'state'], [DEVICE_PACKAGES]),
  restrictImports('state', [...INTERFACE_LAYERS, 'i18n'], [DEVICE_PACKAGES]),
  restrictImports('theme', ['navigation', 'screens', 'components', 'hooks', 'state', 'catalog']),
  restrictImports('hooks', ['navigation', 'screens', 'components', 'state']),
  restrictImports('components', ['navigation', 'screens', 'state']),
  restrictImports('screens', ['navigation']),
  restrictImports('navigation', []),
  restrictImports('services', ['navigation', 'screens', 'state', 'catalog']),
  {files: ['dev/**/*.js', 'e2e/**/*.js', 'scripts/benchmark*/**/*.js'], languageOptions: {globals: globals.browser}},
  {
    files: ['*.config.js', '.prettierrc.js', 'scripts/**/*.js', 'e2e/**/*.js'],
    languageOptions: {globals: globals.node},
  },
  {files: ['**/__test__/**/*.js', 'e2e/**/*.js'], languageOptions: {globals: {...globals.jest, ...globals.node}}},
];
