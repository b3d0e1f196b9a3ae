const sourceAlias = [
  'module-resolver',
  {cwd: __dirname, alias: {'@': './src'}, extensions: ['.ts', '.tsx']},
];

/** Replaces each `import()` call with a rejected promise. */
const rejectDynamicImports = ({template}) => ({
  visitor: {
    Import(path) {
      path.parentPath.replaceWith(
        template.expression
          .ast`Promise.reject(new Error('Dynamic import is not supported'))`,
      );
    },
  },
});

// Metro cannot bundle the computed import in this Kysely class, which the app does not use.
const kyselyOverride = {
  test: filename => /kysely\/.*\/file-migration-provider\.js$/.test(filename),
  plugins: [rejectDynamicImports],
};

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
    overrides: [kyselyOverride],
  };
};
