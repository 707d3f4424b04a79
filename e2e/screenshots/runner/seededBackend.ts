import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {
  getBackendDirectory,
  startBackend,
} from '../../../dev/harness/backend';
import {
  getScratchDatabaseUrl,
  hasDatabase,
  resetDatabase,
} from '../../../dev/harness/database';
import { PROJECT_DIRECTORY } from '../../../dev/harness/paths';
import { seedBuilding } from '../../../dev/seed';
import { getLocalDate } from '../../../dev/seed/context';

const BACKEND_NAME = 'screenshots';
const FINGERPRINT_PATH = path.join(
  getBackendDirectory(BACKEND_NAME),
  'seed.sha256',
);

/** Changes with the date, the migrations and the seed's source. */
function computeSeedFingerprint(): string {
  const hash = createHash('sha256').update(getLocalDate(0));
  for (const directory of ['server/migrations', 'dev/seed']) {
    fs.readdirSync(path.join(PROJECT_DIRECTORY, directory), {
      recursive: true,
      withFileTypes: true,
    })
      .filter(entry => entry.isFile())
      .forEach(entry =>
        hash.update(fs.readFileSync(path.join(entry.parentPath, entry.name))),
      );
  }
  return hash.digest('hex');
}

async function ensureSeededTemplate(templateUrl: string): Promise<void> {
  const fingerprint = computeSeedFingerprint();
  const isCurrent =
    fs.existsSync(FINGERPRINT_PATH) &&
    fs.readFileSync(FINGERPRINT_PATH, 'utf8') === fingerprint;
  if (isCurrent && (await hasDatabase(templateUrl))) {
    return;
  }
  fs.rmSync(getBackendDirectory(BACKEND_NAME), {
    recursive: true,
    force: true,
  });
  await resetDatabase(templateUrl);
  const backend = await startBackend({
    name: BACKEND_NAME,
    databaseUrl: templateUrl,
  });
  await seedBuilding(backend);
  await backend.stop();
  fs.writeFileSync(FINGERPRINT_PATH, fingerprint);
}

/** Starts the server on a fresh copy of the seeded database. */
export async function startSeededBackend() {
  const templateUrl = getScratchDatabaseUrl('seed');
  const databaseUrl = getScratchDatabaseUrl(BACKEND_NAME);
  await ensureSeededTemplate(templateUrl);
  await resetDatabase(databaseUrl, templateUrl);
  return startBackend({ name: BACKEND_NAME, databaseUrl });
}
