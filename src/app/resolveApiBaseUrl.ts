const DEVELOPMENT_API_URL = 'http://localhost:8080';

/** Validates the build's server address. A release build accepts HTTPS only. */
export function resolveApiBaseUrl(
  configuredUrl: string | undefined,
  isDevelopment: boolean,
): string {
  const url = configuredUrl || (isDevelopment ? DEVELOPMENT_API_URL : '');
  if (!isDevelopment && !url.startsWith('https://')) {
    throw new Error(
      `MADANG_API_URL must be an https:// URL in a release build, but is "${url}"`,
    );
  }
  return url.replace(/\/$/, '');
}
