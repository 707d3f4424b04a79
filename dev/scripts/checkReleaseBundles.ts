// Builds the iOS and Android release bundles, checks their sources and compiles them to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { OUTPUT_DIRECTORY, PROJECT_DIRECTORY } from '../harness/paths';
import { runScript } from './runScript';

const BUNDLE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'release');
const MAX_BYTECODE_BYTES = 6_000_000;
/** The Gradle plugin's defaults. The iOS build uses them too, because ios/.xcode.env sets SOURCEMAP_FILE. */
const HERMESC_RELEASE_FLAGS = ['-O', '-output-source-map'];
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|e2e)\/|^src\/.*\/tests\/|node_modules\/(react-native-web|react-dom)\//;
const HERMESC_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function buildBundle(platform: string, bundlePath: string): void {
  execFileSync(
    'npx',
    [
      'react-native',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--assets-dest=${BUNDLE_DIRECTORY}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

function readSourcePaths(bundlePath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    fs.readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return sources.map(source => path.relative(PROJECT_DIRECTORY, source));
}

function checkBundle(platform: string): void {
  const bundlePath = path.join(BUNDLE_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(BUNDLE_DIRECTORY, `${platform}.hbc`);
  buildBundle(platform, bundlePath);

  const sourcePaths = readSourcePaths(bundlePath);
  if (!sourcePaths.includes('App.tsx')) {
    throw new Error(
      `The source map of the ${platform} bundle does not list App.tsx`,
    );
  }
  const forbiddenPaths = sourcePaths.filter(sourcePath =>
    FORBIDDEN_SOURCE_PATTERN.test(sourcePath),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code:\n${forbiddenPaths.join('\n')}`,
    );
  }

  execFileSync(
    HERMESC_PATH,
    [
      ...HERMESC_RELEASE_FLAGS,
      '-w',
      '-emit-binary',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );
  const bytecodeBytes = fs.statSync(bytecodePath).size;
  const megabytes = (bytecodeBytes / 1_000_000).toFixed(2);
  console.log(
    `${platform}: ${sourcePaths.length} modules, ${megabytes} MB of Hermes bytecode`,
  );
  if (bytecodeBytes >= MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bytecode has ${bytecodeBytes} bytes, but must have fewer than ${MAX_BYTECODE_BYTES}`,
    );
  }
}

runScript(async () => {
  fs.mkdirSync(BUNDLE_DIRECTORY, { recursive: true });
  checkBundle('ios');
  checkBundle('android');
});
