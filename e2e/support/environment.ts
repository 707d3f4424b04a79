import type { Backend } from '../../dev/harness/backend';

interface Environment extends Backend {
  previewUrl: string;
  mailLogPath: string;
}

/** Jest passes values from the global setup to test files only through environment variables. */
export function setEnvironment(environment: Environment): void {
  process.env.E2E_ENVIRONMENT = JSON.stringify(environment);
}

export function getEnvironment(): Environment {
  if (!process.env.E2E_ENVIRONMENT) {
    throw new Error(
      'E2E_ENVIRONMENT is not set. Run the tests with `npm run test:e2e`.',
    );
  }
  return JSON.parse(process.env.E2E_ENVIRONMENT);
}
