import axios, { isAxiosError, isCancel } from 'axios';
import { z } from 'zod';
import type { FileStore, LocalFile } from '../services';
import { ApiError, createNetworkError } from './ApiError';
import type { ApiClient, HttpMethod, UntypedRequestOptions } from './types';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).nullish(),
});

export interface ApiClientOptions {
  baseUrl: string;
  token: string | null;
  getLanguage: () => string;
  appendToForm: FileStore['appendToForm'];
  /** Called when the server rejects `token`. */
  onUnauthorized?: () => void;
}

interface UntypedUploadOptions extends UntypedRequestOptions {
  file: LocalFile;
  onProgress?: (fraction: number) => void;
}

function fillPathTemplate(
  template: string,
  parameters: UntypedRequestOptions['path'],
): string {
  return template.replace(/\{(\w+)\}/g, (_match, name: string) => {
    const value = parameters?.[name];
    if (value === undefined) {
      throw new Error(`Path parameter "${name}" is missing for ${template}`);
    }
    return encodeURIComponent(value);
  });
}

function convertError(error: unknown): unknown {
  if (isCancel(error) || !isAxiosError(error)) {
    return error;
  }
  if (!error.response) {
    return createNetworkError(error.message);
  }
  const { status, data } = error.response;
  const body = errorBodySchema.safeParse(data).data;
  return new ApiError({
    status,
    code: body?.code ?? 'unexpected_response',
    message: body?.message ?? error.message,
    fields: body?.fields ?? undefined,
  });
}

export function createApiClient({
  baseUrl,
  token,
  getLanguage,
  appendToForm,
  onUnauthorized,
}: ApiClientOptions): ApiClient {
  const http = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });

  http.interceptors.request.use(config => {
    config.headers.set('Accept-Language', getLanguage());
    if (token) {
      config.headers.setAuthorization(`Bearer ${token}`);
    }
    return config;
  });

  http.interceptors.response.use(undefined, (cause: unknown) => {
    const error = convertError(cause);
    if (token && error instanceof ApiError && error.status === 401) {
      onUnauthorized?.();
    }
    throw error;
  });

  async function request(
    method: HttpMethod,
    template: string,
    { path, query, body, signal }: UntypedRequestOptions = {},
  ): Promise<unknown> {
    const response = await http.request({
      method,
      url: fillPathTemplate(template, path),
      params: query,
      data: body,
      signal,
    });
    return response.data === '' ? undefined : response.data;
  }

  async function upload(
    template: string,
    { path, query, file, signal, onProgress }: UntypedUploadOptions,
  ): Promise<unknown> {
    const form = new FormData();
    await appendToForm(form, 'file', file);
    const response = await http.postForm(
      fillPathTemplate(template, path),
      form,
      {
        params: query,
        signal,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress:
          onProgress && (event => onProgress(event.progress ?? 0)),
      },
    );
    return response.data;
  }

  // The OpenAPI types exist only at compile time, so one untyped function serves every path.
  return {
    get: request.bind(null, 'get'),
    post: request.bind(null, 'post'),
    put: request.bind(null, 'put'),
    patch: request.bind(null, 'patch'),
    delete: request.bind(null, 'delete'),
    upload,
    request,
  } as ApiClient;
}
