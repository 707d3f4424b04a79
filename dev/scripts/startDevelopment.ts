// Starts the server, the SMTP stand-in, Metro for phones and the browser preview.
// With --reset it first drops the development database.
import { spawn } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';
import {
  getBackendDirectory,
  startBackend,
  type Backend,
} from '../harness/backend';
import { buildServer } from '../harness/buildServer';
import {
  DATABASE_URL,
  dropDatabase,
  ensureDatabase,
  runSql,
} from '../harness/database';
import type { Mail } from '../harness/mailServer';
import { PROJECT_DIRECTORY } from '../harness/paths';
import { TEST_PASSWORD } from '../harness/people';
import { startLivePreview } from '../preview/bundler';
import { startPreviewServer } from '../preview/previewServer';
import { seedBuilding } from '../seed';
import { BUILDING_NAME, CAST } from '../seed/cast';
import { runScript } from './runScript';

const BACKEND_NAME = 'development';
const PREVIEW_PORT = Number(process.env.PORT ?? 3000);
const API_PORT = Number(process.env.API_PORT ?? 8080);
const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);

function printMail({ recipient, subject, text }: Mail): void {
  console.log(
    `\nMail to ${recipient}: ${subject}\n${text.trim().replace(/^/gm, '  | ')}`,
  );
}

async function findJoinCode({
  databaseUrl,
}: Backend): Promise<string | undefined> {
  const [building] = await runSql<{ join_code: string }>(
    databaseUrl,
    'SELECT join_code FROM buildings WHERE name = $1',
    [BUILDING_NAME],
  );
  return building?.join_code;
}

async function hasBuildings({ databaseUrl }: Backend): Promise<boolean> {
  return (
    (await runSql(databaseUrl, 'SELECT 1 FROM buildings LIMIT 1')).length > 0
  );
}

function startPhoneBundler(): void {
  const metro = spawn(
    process.execPath,
    [
      'node_modules/.bin/react-native',
      'start',
      '--no-interactive',
      `--port=${METRO_PORT}`,
    ],
    {
      cwd: PROJECT_DIRECTORY,
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  process.once('exit', () => metro.kill());
}

runScript(async () => {
  const { values: flags } = parseArgs({
    options: { reset: { type: 'boolean' } },
  });
  // Exiting runs the `exit` handlers that stop the child processes.
  process
    .once('SIGINT', () => process.exit())
    .once('SIGTERM', () => process.exit());

  if (flags.reset) {
    await dropDatabase(DATABASE_URL);
  }
  await ensureDatabase(DATABASE_URL);
  buildServer();

  // The mails that seeding causes are not printed.
  let isReady = false;
  const backend = await startBackend({
    name: BACKEND_NAME,
    databaseUrl: DATABASE_URL,
    port: API_PORT,
    onMail: mail => isReady && printMail(mail),
  });
  if (!(await hasBuildings(backend))) {
    console.log('Seeding the development database…');
    await seedBuilding(backend).catch((error: unknown) => {
      throw new Error(
        `${String(error)}\nRun \`npm run dev -- --reset\` to drop the database and seed it again.`,
      );
    });
  }

  console.log('Bundling the preview…');
  const preview = await startPreviewServer({
    apiUrl: backend.apiUrl,
    bundleHandler: await startLivePreview(),
    port: PREVIEW_PORT,
  });
  await fetch(`${preview.url}/preview/bundle.js`).then(response =>
    response.arrayBuffer(),
  );
  startPhoneBundler();
  isReady = true;

  console.log(`
Madang is running. Press Ctrl-C to stop.

  Preview    ${preview.url}
  API        ${backend.apiUrl} (log: ${path.relative(PROJECT_DIRECTORY, getBackendDirectory(BACKEND_NAME))}/server.log)
  Metro      http://127.0.0.1:${METRO_PORT} (for npm run ios and npm run android)

  Manager    ${CAST.manager.email}
  Owner      ${CAST.owner.email}
  Tenant     ${CAST.tenant.email}
  Password   ${TEST_PASSWORD}
  Join code  ${(await findJoinCode(backend)) ?? 'see Admin > Building details'}
`);
});
