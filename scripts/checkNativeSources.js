// Checks what can be checked of the iPhone sources without Xcode. It does not compile them.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const swiftLanguage = require('@ast-grep/lang-swift');
const {parse, registerDynamicLanguage} = require('@ast-grep/napi');
const xcode = require('xcode');

const {codegenConfig} = require('../package.json');

const ROOT_DIRECTORY = path.dirname(__dirname);
const IOS_DIRECTORY = path.join(ROOT_DIRECTORY, 'ios');
const CODEGEN_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/codegen');
const TARGET_NAME = 'Hearthpin';

/** Returns each Swift and Objective-C++ file, with its path relative to ios/. */
function readSourceFiles() {
  return fs
    .readdirSync(path.join(IOS_DIRECTORY, TARGET_NAME), {recursive: true})
    .filter(name => /\.(swift|mm?)$/.test(name))
    .map(name => path.join(TARGET_NAME, name))
    .map(filePath => ({
      filePath,
      text: fs.readFileSync(path.join(IOS_DIRECTORY, filePath), 'utf8'),
    }));
}

/** Returns the generated header that declares the app's native modules. */
function runCodegen() {
  fs.rmSync(CODEGEN_DIRECTORY, {recursive: true, force: true});
  execFileSync(
    process.execPath,
    [
      require.resolve('react-native/scripts/generate-codegen-artifacts.js'),
      `--path=${ROOT_DIRECTORY}`,
      '--targetPlatform=ios',
      `--outputPath=${CODEGEN_DIRECTORY}`,
      '--forceOutputPath',
    ],
    {encoding: 'utf8'},
  );
  const {name} = codegenConfig;
  return fs.readFileSync(
    path.join(
      CODEGEN_DIRECTORY,
      `build/generated/ios/ReactCodegen/${name}/${name}.h`,
    ),
    'utf8',
  );
}

/** The parser recovers with an ERROR node, or with a MISSING token, which has no text. */
function findInvalidNodes(node) {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) {
    return [node];
  }
  return node.children().flatMap(findInvalidNodes);
}

function checkSwiftSyntax(sourceFiles) {
  registerDynamicLanguage({swift: swiftLanguage});
  return sourceFiles
    .filter(({filePath}) => filePath.endsWith('.swift'))
    .flatMap(({filePath, text}) =>
      findInvalidNodes(parse('swift', text).root()).map(node => {
        const cause =
          node.kind() === 'ERROR' ? 'syntax error' : `missing "${node.kind()}"`;
        return `${filePath}:${node.range().start.line + 1}: ${cause}`;
      }),
    );
}

/** Returns the paths, relative to ios/, that the app target compiles. */
function listTargetSources() {
  const project = xcode
    .project(
      path.join(IOS_DIRECTORY, `${TARGET_NAME}.xcodeproj/project.pbxproj`),
    )
    .parseSync();
  const pathsById = new Map();

  function collectPaths(id, parentDirectory) {
    const item =
      project.getPBXGroupByKey(id) ?? project.pbxFileReferenceSection()[id];
    const itemPath = path.join(
      parentDirectory,
      item.path?.replaceAll('"', '') ?? '',
    );
    pathsById.set(id, itemPath);
    item.children?.forEach(child => collectPaths(child.value, itemPath));
  }

  collectPaths(project.getFirstProject().firstProject.mainGroup, '');
  return project
    .pbxSourcesBuildPhaseObj(project.getFirstTarget().uuid)
    .files.map(file =>
      pathsById.get(project.pbxBuildFileSection()[file.value].fileRef),
    );
}

function checkTargetMembership(sourceFiles) {
  const filePaths = sourceFiles.map(({filePath}) => filePath);
  const targetPaths = listTargetSources();
  return [
    ...filePaths
      .filter(filePath => !targetPaths.includes(filePath))
      .map(filePath => `${filePath}: not in the ${TARGET_NAME} target`),
    ...targetPaths
      .filter(filePath => !filePaths.includes(filePath))
      .map(
        filePath => `${filePath}: in the ${TARGET_NAME} target but not on disk`,
      ),
  ];
}

/** Xcode only warns about a missing class or protocol method; the app then fails at run time. */
function checkSpecImplementations(sourceFiles, specHeader) {
  const removeWhitespace = text => text.replace(/\s/g, '');
  const allSource = removeWhitespace(
    sourceFiles.map(({text}) => text).join(''),
  );
  const {componentProvider, modulesProvider} = codegenConfig.ios;
  const classes = Object.values({...componentProvider, ...modulesProvider}).map(
    className => `@implementation ${className}`,
  );
  const methods = specHeader
    .match(/@protocol.*?@end/gs)
    .flatMap(protocol => protocol.match(/^- [^;]+/gm));
  return [...classes, ...methods]
    .filter(declaration => !allSource.includes(removeWhitespace(declaration)))
    .map(declaration => `Codegen expects: ${declaration}`);
}

const sourceFiles = readSourceFiles();
const problems = [
  ...checkSwiftSyntax(sourceFiles),
  ...checkTargetMembership(sourceFiles),
  ...checkSpecImplementations(sourceFiles, runCodegen()),
];
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log(`Codegen and ${sourceFiles.length} native source files passed.`);
}
