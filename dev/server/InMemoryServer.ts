import { AxiosError, CanceledError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { ErrorBody } from '../../src/api/generated/api.schemas';

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
/** A method and a path pattern, such as `GET /orgs/:orgId/entities`. */
export type Route = `${HttpMethod} /${string}`;

export interface ServerRequest<Body = unknown> {
  method: string;
  path: string;
  /** The values of the pattern's `:name` segments. */
  params: Record<string, string>;
  query: Record<string, string | undefined>;
  /** Names are in lower case. */
  headers: Record<string, string | undefined>;
  body: Body;
}

/** Thrown by a handler, or passed to `refuse`, to answer with the API's error body. */
export class Refusal {
  constructor(readonly status: number, readonly body: ErrorBody, readonly headers: Record<string, string> = {}) {}
}

/** Returns the first record that matches, or refuses the request with 404. */
export function findRecord<Item>(records: readonly Item[], matches: (record: Item) => boolean): Item {
  const record = records.find(matches);
  if (record === undefined) {
    throw new Refusal(404, { code: 'not_found', message: 'This record does not exist.' });
  }
  return record;
}

/** Returned by a handler to answer with a file. */
export class FileResponse {
  constructor(readonly name: string, readonly content: Blob) {}
}

export type ConnectionFailure = 'unreachable' | 'timeout' | 'lostResponse';

type Handler<Body = unknown> = (request: ServerRequest<Body>) => unknown;
type Interceptor = (respond: () => Promise<unknown>) => Promise<unknown>;

function matchRoute(route: Route, { method, path }: Pick<ServerRequest, 'method' | 'path'>) {
  const match = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(`${method} ${path}`);
  return match ? { ...match.groups } : null;
}

function parseRequest(config: InternalAxiosRequestConfig): ServerRequest {
  const toStrings = (values: object, getName = (name: string) => name) =>
    Object.fromEntries(
      Object.entries(values)
        .filter(([, value]) => value !== undefined && value !== null)
        .map(([name, value]) => [getName(name), String(value)]),
    );
  return {
    method: (config.method ?? 'GET').toUpperCase(),
    path: config.url ?? '',
    params: {},
    query: toStrings(config.params ?? {}),
    headers: toStrings(config.headers.toJSON(), name => name.toLowerCase()),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
}

/** Answers the app's requests in process, as an axios adapter. It can delay, fail or refuse any route. */
export class InMemoryServer {
  /** While false, every request fails as if the server were down. */
  isReachable = true;
  /** Runs before each handler, and may throw a `Refusal`. */
  authenticate: Handler = () => undefined;

  private readonly requests: ServerRequest[] = [];
  private readonly handlers: { route: Route; handle: Handler }[] = [];
  private readonly interceptors: { route: Route; intercept: Interceptor }[] = [];
  private readonly responsesByIdempotencyKey = new Map<string, unknown>();

  /** Registers a handler, which replaces any earlier one for the requests that it matches. */
  on<Body = unknown>(route: Route, handle: Handler<Body>): void {
    this.handlers.unshift({ route, handle: handle as Handler });
  }

  /** Refuses the next request to `route`. */
  refuse(route: Route, refusal: Refusal): void {
    this.interceptors.push({ route, intercept: () => Promise.reject(refusal) });
  }

  /** Fails the next request to `route`. With `lostResponse`, its handler runs first. */
  fail(route: Route, failure: ConnectionFailure = 'unreachable'): void {
    const intercept: Interceptor = async respond => {
      if (failure === 'lostResponse') {
        await respond();
      }
      throw new AxiosError(failure, failure === 'timeout' ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK);
    };
    this.interceptors.push({ route, intercept });
  }

  /** Holds the next request to `route` until the returned function is called. */
  delay(route: Route): () => void {
    let release = () => {};
    const released = new Promise<void>(resolve => {
      release = resolve;
    });
    this.interceptors.push({ route, intercept: respond => released.then(respond) });
    return release;
  }

  getRequests<Body = unknown>(route: Route): ServerRequest<Body>[] {
    return this.requests.filter(request => matchRoute(route, request)) as ServerRequest<Body>[];
  }

  readonly adapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const createResponse = (status: number, data: unknown, headers = {}): AxiosResponse => {
      return { status, statusText: '', headers, config, data: data instanceof Blob ? data : JSON.stringify(data) };
    };
    try {
      const result = await this.receiveRequest(parseRequest(config));
      if (config.signal?.aborted) {
        throw new CanceledError();
      }
      if (result instanceof FileResponse) {
        const disposition = `attachment; filename*=UTF-8''${encodeURIComponent(result.name)}`;
        const headers = { 'content-type': result.content.type, 'content-disposition': disposition };
        return createResponse(200, result.content, headers);
      }
      return createResponse(result === undefined ? 204 : 200, result);
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      const body = config.responseType === 'blob' ? new Blob([JSON.stringify(error.body)]) : error.body;
      const response = createResponse(error.status, body, error.headers);
      throw new AxiosError(error.body.message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
    }
  };

  private receiveRequest(request: ServerRequest): Promise<unknown> {
    if (!this.isReachable) {
      throw new AxiosError('unreachable', AxiosError.ERR_NETWORK);
    }
    this.requests.push(request);
    const index = this.interceptors.findIndex(({ route }) => matchRoute(route, request));
    const respond = () => this.runHandler(request);
    return index === -1 ? respond() : this.interceptors.splice(index, 1)[0].intercept(respond);
  }

  private async runHandler(request: ServerRequest): Promise<unknown> {
    this.authenticate(request);
    const idempotencyKey = request.headers['idempotency-key'];
    if (idempotencyKey && this.responsesByIdempotencyKey.has(idempotencyKey)) {
      return this.responsesByIdempotencyKey.get(idempotencyKey);
    }
    const handler = this.handlers.find(({ route }) => matchRoute(route, request));
    if (!handler) {
      throw new Refusal(404, { code: 'not_found', message: `No handler for ${request.method} ${request.path}.` });
    }
    request.params = matchRoute(handler.route, request) ?? {};
    const result = await handler.handle(request);
    if (idempotencyKey) {
      this.responsesByIdempotencyKey.set(idempotencyKey, result);
    }
    return result;
  }
}
