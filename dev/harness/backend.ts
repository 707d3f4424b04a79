import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import readline from 'node:readline';
import { pathToFileURL } from 'node:url';
import { SERVER_BINARY_PATH } from './buildServer';
import { startMailServer, type Mail } from './mailServer';
import { OUTPUT_DIRECTORY } from './paths';

export interface Backend {
  apiUrl: string;
  databaseUrl: string;
}

interface BackendOptions {
  /** Names the directory under .dev/ that holds the uploads and server.log. */
  name: string;
  databaseUrl: string;
  port?: number;
  onMail?: (mail: Mail) => void;
}

export function getBackendDirectory(name: string): string {
  return path.join(OUTPUT_DIRECTORY, name);
}

function waitForAddress(
  server: ChildProcessWithoutNullStreams,
): Promise<string> {
  return new Promise((resolve, reject) => {
    let lastLine = '';
    readline.createInterface(server.stderr).on('line', line => {
      lastLine = line;
      const address =
        line.includes('"listening"') && line.match(/"address":"([^"]+)"/)?.[1];
      if (address) {
        resolve(address);
      }
    });
    server.on('error', reject);
    server.on('close', exitCode =>
      reject(
        new Error(`madang-server exited with code ${exitCode}: ${lastLine}`),
      ),
    );
  });
}

/** Starts the built server and an SMTP stand-in. The database must exist; the server migrates it. */
export async function startBackend({
  name,
  databaseUrl,
  port = 0,
  onMail = () => undefined,
}: BackendOptions) {
  const storageDirectory = path.join(getBackendDirectory(name), 'uploads');
  fs.mkdirSync(storageDirectory, { recursive: true });
  const mailServer = await startMailServer(onMail);
  const server = spawn(SERVER_BINARY_PATH, ['serve'], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      LISTEN_ADDRESS: `127.0.0.1:${port}`,
      STORAGE_URL: pathToFileURL(storageDirectory).href,
      SMTP_URL: mailServer.url,
      MAIL_FROM: 'Madang <no-reply@madang.example>',
    },
  });
  process.once('exit', () => server.kill());
  server.stderr.pipe(
    fs.createWriteStream(path.join(getBackendDirectory(name), 'server.log')),
  );

  return {
    apiUrl: `http://${await waitForAddress(server)}`,
    databaseUrl,
    async stop() {
      if (server.kill()) {
        await once(server, 'close');
      }
      await mailServer.stop();
    },
  };
}
