import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { OUTPUT_DIRECTORY, SERVER_DIRECTORY } from './paths';

const BINARY_NAME = 'madang-server';

/** A copy of the build output, so that a rebuild does not replace a running binary. */
export const SERVER_BINARY_PATH = path.join(OUTPUT_DIRECTORY, BINARY_NAME);

interface CargoMessage {
  target?: { name: string };
  executable?: string | null;
}

/** Builds the server with cargo and copies it to `SERVER_BINARY_PATH`. Set SKIP_SERVER_BUILD to reuse the last copy. */
export function buildServer(): void {
  if (process.env.SKIP_SERVER_BUILD && fs.existsSync(SERVER_BINARY_PATH)) {
    return;
  }
  const build = spawnSync(
    'cargo',
    ['build', '--message-format=json-render-diagnostics'],
    {
      cwd: SERVER_DIRECTORY,
      // Without DATABASE_URL, SQLx checks queries against the committed server/.sqlx data.
      env: { ...process.env, DATABASE_URL: undefined },
      encoding: 'utf8',
      maxBuffer: Infinity,
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  if (build.error) {
    throw new Error(
      'cargo was not found. Install Rust from https://rustup.rs and try again.',
    );
  }
  const executablePath = build.stdout
    .split('\n')
    .filter(line => line.startsWith('{'))
    .map((line): CargoMessage => JSON.parse(line))
    .find(
      message => message.target?.name === BINARY_NAME && message.executable,
    )?.executable;
  if (build.status !== 0 || !executablePath) {
    throw new Error(`cargo build failed with exit code ${build.status}`);
  }
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  fs.rmSync(SERVER_BINARY_PATH, { force: true });
  fs.copyFileSync(executablePath, SERVER_BINARY_PATH);
}
