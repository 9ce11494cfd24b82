/**
 * Builds the Android and iOS release bundles into build/, compiles them to Hermes bytecode as the
 * native builds do, and fails when one breaks a rule in releaseRules.ts.
 * Usage: `npm run check:release`.
 */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { formatMegabytes, listViolations, type ReleaseBundle } from './releaseRules';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const PLATFORMS = ['android', 'ios'];

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const reactNativeDirectory = path.dirname(require.resolve('react-native/package.json'));

/** Returns the compiler that React Native depends on, whose bytecode version matches its engine. */
function findHermesc(): string {
  const relativePath = HERMESC_PATHS[process.platform];
  if (relativePath === undefined) {
    throw new Error(`hermes-compiler has no executable for platform "${process.platform}".`);
  }
  const manifestPath = require.resolve('hermes-compiler/package.json', {
    paths: [reactNativeDirectory],
  });
  return path.join(path.dirname(manifestPath), 'hermesc', relativePath);
}

function runCommand(executable: string, commandArguments: string[]): void {
  execFileSync(executable, commandArguments, {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildBundle(platform: string): ReleaseBundle {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  mkdirSync(outputDirectory, { recursive: true });

  runCommand(process.execPath, [
    path.join(reactNativeDirectory, 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  // -output-source-map moves the debug information out of the bytecode.
  const compilerFlags = ['-emit-binary', '-O', '-w', '-output-source-map'];
  runCommand(findHermesc(), [...compilerFlags, '-out', bytecodePath, bundlePath]);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return {
    bytecodeBytes: statSync(bytecodePath).size,
    modulePaths: sources.map(source => path.relative(PROJECT_ROOT, source)),
  };
}

for (const platform of PLATFORMS) {
  const bundle = buildBundle(platform);
  const size = formatMegabytes(bundle.bytecodeBytes);
  console.log(`${platform}: ${size} of bytecode from ${bundle.modulePaths.length} modules`);
  for (const violation of listViolations(bundle)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
