import fs from 'node:fs';
import path from 'node:path';
import { getBackendDirectory, startBackend } from '../../dev/harness/backend';
import { buildServer } from '../../dev/harness/buildServer';
import {
  dropDatabase,
  getScratchDatabaseUrl,
  resetDatabase,
} from '../../dev/harness/database';
import { buildStaticPreview } from '../../dev/preview/bundler';
import { startPreviewServer } from '../../dev/preview/previewServer';
import { setEnvironment } from './environment';

const BACKEND_NAME = 'e2e';

declare global {
  // eslint-disable-next-line no-var -- only `var` declares a property of globalThis
  var stopE2eEnvironment: () => Promise<void>;
}

/** Starts one server and one preview for the whole run. Each test creates its own building. */
export default async function startEnvironment(): Promise<void> {
  const databaseUrl = getScratchDatabaseUrl(BACKEND_NAME);
  const mailLogPath = path.join(
    getBackendDirectory(BACKEND_NAME),
    'mail.jsonl',
  );
  await resetDatabase(databaseUrl);
  fs.rmSync(getBackendDirectory(BACKEND_NAME), {
    recursive: true,
    force: true,
  });
  buildServer();
  const bundleHandler = await buildStaticPreview();

  const backend = await startBackend({
    name: BACKEND_NAME,
    databaseUrl,
    onMail: mail => fs.appendFileSync(mailLogPath, `${JSON.stringify(mail)}\n`),
  });
  fs.writeFileSync(mailLogPath, '');
  const preview = await startPreviewServer({
    apiUrl: backend.apiUrl,
    bundleHandler,
  });
  setEnvironment({
    apiUrl: backend.apiUrl,
    databaseUrl,
    previewUrl: preview.url,
    mailLogPath,
  });

  globalThis.stopE2eEnvironment = async () => {
    await preview.stop();
    await backend.stop();
    await dropDatabase(databaseUrl);
  };
}
