import express, { type Request, type Response } from 'express';
import multer from 'multer';
import { ApiError } from '../../src/shared/api/ApiError';
import type {
  ApiBody,
  ApiParameters,
  ApiPath,
  ApiResponse,
  HttpMethod,
  Schemas,
} from '../../src/shared/api/types';
import { createError } from './responses';

type PathParameters<Parameters> = Parameters extends { path: infer Path }
  ? Path
  : never;

/** Query values arrive as strings, whatever their type in the OpenAPI document. */
type QueryStrings<Parameters> = Parameters extends { query?: infer Query }
  ? { [Name in keyof NonNullable<Query>]?: string }
  : never;

interface RouteRequest<
  Method extends HttpMethod,
  Path extends ApiPath<Method>,
> {
  path: PathParameters<ApiParameters<Method, Path>>;
  query: QueryStrings<ApiParameters<Method, Path>>;
  body: ApiBody<Method, Path>;
  /** The multipart field `file`, if any. */
  file: Request['file'];
  /** The caller. Absent on the public routes under /auth. */
  account: Schemas['Account'];
}

type RouteResult<Body> = Body extends undefined ? void : Body;

type RouteHandler<Method extends HttpMethod, Path extends ApiPath<Method>> = (
  request: RouteRequest<Method, Path>,
) =>
  | RouteResult<ApiResponse<Method, Path>>
  | Promise<RouteResult<ApiResponse<Method, Path>>>;

export interface RecordedRequest {
  path: object;
  query: object;
  body: unknown;
}

interface Route {
  handler: (request: never) => unknown;
  requests: RecordedRequest[];
}

/** Routes typed from the OpenAPI document. A later handler for a route replaces the earlier one. */
export class TypedRouter {
  readonly middleware = express
    .Router()
    .use(express.json(), multer().single('file'));
  private readonly routeByKey = new Map<string, Route>();
  private readonly findAccount: (
    token: string,
  ) => Schemas['Account'] | undefined;

  constructor(findAccount: TypedRouter['findAccount']) {
    this.findAccount = findAccount;
  }

  handle<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    path: Path,
    handler: RouteHandler<Method, Path>,
  ): void {
    this.getRoute(method, path).handler = handler;
  }

  /** Answers the route with `error` until the returned function is called. */
  fail<Method extends HttpMethod>(
    method: Method,
    path: ApiPath<Method>,
    error = createError(500, 'Something went wrong.'),
  ): () => void {
    const route = this.getRoute(method, path);
    const { handler } = route;
    route.handler = () => Promise.reject(error);
    return () => {
      route.handler = handler;
    };
  }

  getRequests<Method extends HttpMethod>(
    method: Method,
    path: ApiPath<Method>,
  ): RecordedRequest[] {
    return this.getRoute(method, path).requests;
  }

  private getRoute(method: HttpMethod, path: string): Route {
    const key = `${method} ${path}`;
    const existingRoute = this.routeByKey.get(key);
    if (existingRoute) {
      return existingRoute;
    }
    const route: Route = {
      handler: () => Promise.reject(createError(404, `No handler for ${key}`)),
      requests: [],
    };
    this.routeByKey.set(key, route);
    this.middleware[method](
      path.replace(/\{(\w+)\}/g, ':$1'),
      (request, response) => this.respond(route, request, response),
    );
    return route;
  }

  private async respond(
    route: Route,
    request: Request,
    response: Response,
  ): Promise<void> {
    const account = this.findAccount(
      request.headers.authorization?.replace('Bearer ', '') ?? '',
    );
    const recordedRequest = {
      path: { ...request.params },
      query: { ...request.query },
      body: request.body,
    };
    route.requests.push(recordedRequest);
    try {
      if (!account && !request.path.startsWith('/auth/')) {
        throw createError(401, 'Sign in to continue.');
      }
      const result = await route.handler({
        ...recordedRequest,
        file: request.file,
        account,
      } as never);
      response.status(result === undefined ? 204 : 200).json(result);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      response.status(error.status).json({
        code: error.code,
        message: error.message,
        fields: error.fields,
      });
    }
  }
}
