import type { LocalFile } from '../services';
import type { components, paths } from './schema.generated';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths of the OpenAPI document that have an operation for `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown }
    ? Path
    : never;
}[keyof paths];

type Operation<
  Method extends HttpMethod,
  Path extends keyof paths,
> = paths[Path][Method];

type JsonContent<Container> = Container extends {
  content: { 'application/json': infer Json };
}
  ? Json
  : undefined;

type SuccessResponse<Responses> = Responses[keyof Responses &
  (200 | 201 | 202 | 204)];

export type ApiResponse<
  Method extends HttpMethod,
  Path extends ApiPath<Method>,
> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? JsonContent<SuccessResponse<Responses>>
    : never;

export type ApiBody<Method extends HttpMethod, Path extends ApiPath<Method>> =
  Operation<Method, Path> extends { requestBody: infer Body }
    ? JsonContent<Body>
    : undefined;

export type ApiParameters<
  Method extends HttpMethod,
  Path extends ApiPath<Method>,
> =
  Operation<Method, Path> extends { parameters: infer Parameters }
    ? Pick<Parameters, keyof Parameters & ('path' | 'query')>
    : never;

export type RequestOptions<
  Method extends HttpMethod,
  Path extends ApiPath<Method>,
> = ApiParameters<Method, Path> & {
  signal?: AbortSignal;
} & (ApiBody<Method, Path> extends undefined
    ? { body?: never }
    : { body: ApiBody<Method, Path> });

export type UploadOptions<Path extends ApiPath<'post'>> = ApiParameters<
  'post',
  Path
> & {
  file: LocalFile;
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
};

/** The options argument may be omitted when none of its properties is required. */
type OptionsArgument<Options> = object extends Options
  ? [options?: Options]
  : [options: Options];

export type RequestFunction<Method extends HttpMethod> = <
  Path extends ApiPath<Method>,
>(
  path: Path,
  ...options: OptionsArgument<RequestOptions<Method, Path>>
) => Promise<ApiResponse<Method, Path>>;

export interface UntypedRequestOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
}

export type ApiClient = { [Method in HttpMethod]: RequestFunction<Method> } & {
  /** Posts `file` as the multipart field `file`. */
  upload<Path extends ApiPath<'post'>>(
    path: Path,
    options: UploadOptions<Path>,
  ): Promise<ApiResponse<'post', Path>>;
  /** Sends a request whose types were checked earlier, such as one restored from storage. */
  request(
    method: HttpMethod,
    path: string,
    options?: UntypedRequestOptions,
  ): Promise<unknown>;
};
