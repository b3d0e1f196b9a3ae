const sourceAlias = [
  'module-resolver',
  {cwd: __dirname, alias: {'@': './src'}, extensions: ['.ts', '.tsx']},
];

module.exports = api => {
  const callerName = api.caller(caller => caller?.name);
  if (callerName === 'babel-jest') {
    return {
      presets: [
        ['@babel/preset-env', {targets: {node: 'current'}}],
        '@babel/preset-typescript',
      ],
      plugins: [sourceAlias],
    };
  }
  return {
    presets: [
      [
        'module:@react-native/babel-preset',
        {disableImportExportTransform: callerName === 'babel-loader'},
      ],
      'nativewind/babel',
    ],
    // zod uses `export * as`, which the React Native preset does not transform.
    plugins: [sourceAlias, '@babel/plugin-transform-export-namespace-from'],
  };
};
