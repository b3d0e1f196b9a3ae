const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

// A layer may import only the layers after it.
const LAYERS = [
  'screens',
  'modals',
  'components',
  'hooks',
  'atoms',
  'features',
  'database',
  'ports',
  'models',
];
const LAYERS_WITHOUT_REACT = ['features', 'database', 'ports', 'models'];

const OUTSIDE_SOURCE = {
  group: ['**/dev/**', '**/test/**', '**/native-modules/**', '**/specs/**'],
  message: 'src/ receives its services through ports.',
};
const DEVICE_LIBRARIES = {
  group: [
    '@notifee/*',
    '@react-native-community/datetimepicker',
    '@react-native-documents/*',
    'react-native-nitro-*',
    ...[
      'fs',
      'haptic-feedback',
      'html-to-pdf',
      'image-picker',
      'localize',
      'mmkv',
      'print',
      'share',
      'vision-camera',
      'webview',
      'zip-archive',
    ].map(name => `react-native-${name}`),
  ],
  message: 'Only native-modules/ imports device libraries.',
};
const ICON_BARREL = {
  regex: '^lucide-react-native$',
  message:
    'Import lucide-react-native/icons/<name>: Metro would bundle every icon.',
};
const REACT = {
  regex: '^(react|react-native|jotai|@react-navigation/.*)$',
  message: 'This layer does not depend on React.',
};

function restrictImports(files, extraPatterns) {
  const patterns = [
    OUTSIDE_SOURCE,
    DEVICE_LIBRARIES,
    ICON_BARREL,
    ...extraPatterns,
  ];
  return {
    files,
    ignores: ['**/*.test.ts'],
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

function restrictLayer(layer, layerIndex) {
  const patterns = LAYERS.slice(0, layerIndex).map(higherLayer => ({
    regex: `^(@|\\.\\.(/\\.\\.)*)/${higherLayer}/`,
    message: `${layer} must not import ${higherLayer}.`,
  }));
  if (LAYERS_WITHOUT_REACT.includes(layer)) {
    patterns.push(REACT);
  }
  return restrictImports([`src/${layer}/**`], patterns);
}

module.exports = typescript.config(
  {ignores: ['build', '.cache', 'ios', 'vendor', 'test-results']},
  js.configs.recommended,
  {files: ['**/*.{js,mjs}'], languageOptions: {globals: globals.node}},
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['App.tsx', '{src,dev,native-modules}/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  restrictImports(['App.tsx', 'src/**'], []),
  ...LAYERS.map(restrictLayer),
);
