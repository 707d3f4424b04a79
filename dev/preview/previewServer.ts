import express, { type RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import http from 'node:http';
import path from 'node:path';
import { listenOnLoopback, type ListeningServer } from '../harness/listen';
import { TOKEN_COOKIE_NAME } from './protocol';

const PUBLIC_DIRECTORY = path.join(__dirname, 'public');
const TOKEN_COOKIE_PATTERN = new RegExp(`${TOKEN_COOKIE_NAME}=([^;]+)`);

const authorizeImageRequest: RequestHandler = (request, _response, next) => {
  const token = request.headers.cookie?.match(TOKEN_COOKIE_PATTERN)?.[1];
  if (token && request.headers['sec-fetch-dest'] === 'image') {
    request.headers.authorization = `Bearer ${token}`;
  }
  next();
};

interface PreviewServerOptions {
  apiUrl: string;
  bundleHandler: RequestHandler;
  port?: number;
}

/** Serves the preview and proxies every other request to `apiUrl`, so that the API needs no CORS. */
export function startPreviewServer({
  apiUrl,
  bundleHandler,
  port,
}: PreviewServerOptions): Promise<ListeningServer> {
  const proxy = createProxyMiddleware({ target: apiUrl });
  const app = express()
    .get('/', (_request, response) =>
      response.sendFile('index.html', { root: PUBLIC_DIRECTORY }),
    )
    .use('/preview', express.static(PUBLIC_DIRECTORY), bundleHandler)
    .use(authorizeImageRequest, proxy);
  return listenOnLoopback(
    http.createServer(app).on('upgrade', proxy.upgrade),
    port,
  );
}
