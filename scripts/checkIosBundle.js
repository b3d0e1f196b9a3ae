// Bundles both iPhone entry points with Metro and compiles them with hermesc, as Xcode does.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/ios');
const DEVELOPMENT_MODULE =
  /^(dev|test|bench|node_modules\/(react-dom|react-native-web))\/|\.test\.tsx?$/;

const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function runCommand(command, args) {
  execFileSync(command, args, {cwd: PROJECT_DIRECTORY, stdio: 'inherit'});
}

/** Returns the paths of the bundled modules, relative to the project. */
function buildBundle({name, entryFile, isDev}) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${name}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${name}.hbc`);
  runCommand('npx', [
    'react-native',
    'bundle',
    '--platform=ios',
    `--entry-file=${entryFile}`,
    `--dev=${isDev}`,
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}`,
  ]);
  runCommand(HERMESC_PATH, [
    '-emit-binary',
    isDev ? '-Og' : '-O',
    // Without -w, each global that React Native defines at run time is a warning.
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const megabytes = (fs.statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${entryFile}: ${sources.length} modules, ${megabytes} MB`);
  return sources.map(source => path.relative(PROJECT_DIRECTORY, source));
}

fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

const releaseModules = buildBundle({
  name: 'release',
  entryFile: 'index.js',
  isDev: false,
});
const developmentModules = releaseModules.filter(modulePath =>
  DEVELOPMENT_MODULE.test(modulePath),
);
if (developmentModules.length > 0) {
  throw new Error(
    `The release bundle contains development modules:\n${developmentModules.join('\n')}`,
  );
}

buildBundle({name: 'debug', entryFile: 'dev/ios/index.tsx', isDev: true});
