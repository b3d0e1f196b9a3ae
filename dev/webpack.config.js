const {readFileSync} = require('node:fs');
const path = require('node:path');

const HtmlWebpackPlugin = require('html-webpack-plugin');
const webpack = require('webpack');

const rootDirectory = path.dirname(__dirname);
const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.js'];

// These ship JSX or worklets, which need Babel.
const UNCOMPILED_LIBRARIES =
  /node_modules\/react-native-(css-interop\/dist\/doctor|gesture-handler|reanimated|worklets)/;

module.exports = (_, {mode}) => ({
  context: rootDirectory,
  entry: './dev/browser/index.tsx',
  output: {path: path.join(rootDirectory, 'build/preview'), clean: true},
  cache: {
    type: 'filesystem',
    cacheDirectory: path.join(rootDirectory, '.cache/webpack'),
    buildDependencies: {
      config: [__filename, path.join(rootDirectory, 'babel.config.js')],
    },
  },
  devtool: false,
  stats: 'errors-warnings',
  performance: false,
  resolve: {
    alias: {'react-native$': 'react-native-web'},
    // Only libraries have `.web` files.
    extensions: [
      ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
      ...SOURCE_EXTENSIONS,
    ],
  },
  module: {
    rules: [
      {test: /\.m?js$/, resolve: {fullySpecified: false}},
      {test: /\.png$/, type: 'asset'},
      {
        test: /\.[jt]sx?$/,
        exclude: {and: [/node_modules/], not: [UNCOMPILED_LIBRARIES]},
        loader: 'babel-loader',
        options: {sourceType: 'unambiguous'},
      },
      {
        test: /\.css$/,
        use: [
          'style-loader',
          'css-loader',
          {
            loader: 'postcss-loader',
            options: {postcssOptions: {plugins: ['tailwindcss']}},
          },
        ],
      },
    ],
  },
  plugins: [
    // `template` uses a child compilation, which fails when a rebuild restarts.
    new HtmlWebpackPlugin({
      templateContent: readFileSync(
        path.join(__dirname, 'browser/index.html'),
        'utf8',
      ),
    }),
    new webpack.DefinePlugin({
      __DEV__: mode !== 'production',
      'process.env': JSON.stringify({NODE_ENV: mode}),
    }),
  ],
  watchOptions: {ignored: /node_modules/},
  devServer: {
    host: '127.0.0.1',
    port: process.env.PORT ?? 8080,
    hot: false,
    compress: false,
    static: false,
    client: {
      overlay: {errors: true, warnings: false, runtimeErrors: false},
      logging: 'warn',
    },
  },
});
