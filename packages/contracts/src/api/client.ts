import { apiRoutes } from '../features';
import { ApiError, NetworkError, type Problem } from './errors';
import { getSuccessStatus, type RouteDefinition, type RouteInput, type RouteOutput } from './route';

export type ApiRoutes = typeof apiRoutes;
export type RouteName = keyof ApiRoutes;
export type ApiInput<Name extends RouteName> = RouteInput<ApiRoutes[Name]> &
  (ApiRoutes[Name] extends { body: 'multipart' } ? { formData: FormData } : unknown);
export type ApiOutput<Name extends RouteName> = RouteOutput<ApiRoutes[Name], Response>;

/** One function a route. A route without input takes no argument. */
export type ApiClient = {
  [Name in RouteName]: unknown extends ApiInput<Name>
    ? () => Promise<ApiOutput<Name>>
    : (input: ApiInput<Name>) => Promise<ApiOutput<Name>>;
};

type QueryValue = string | number | boolean;

export interface RequestInput {
  params?: Record<string, QueryValue>;
  query?: Record<string, QueryValue | QueryValue[] | null | undefined>;
  body?: unknown;
  formData?: FormData;
}

export interface RequestOptions {
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  accessToken?: string;
}

const REQUEST_TIMEOUT_MS = 30_000;

export function buildRequestPath(
  route: { path: string },
  { params = {}, query = {} }: RequestInput,
): string {
  const path = route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const queryString = Object.entries(query)
    .flatMap(([name, values]) =>
      [values ?? []].flat().map((value) => `${name}=${encodeURIComponent(value)}`),
    )
    .join('&');
  return queryString ? `${path}?${queryString}` : path;
}

function parseJson(route: RouteDefinition, status: number, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new NetworkError(
      `${route.method} ${route.path} answered status ${status} without a JSON body`,
      { cause },
    );
  }
}

function isProblem(body: unknown): body is Problem {
  return typeof body === 'object' && body !== null && 'code' in body && 'detail' in body;
}

/** Returns the route's output, or throws ApiError, or NetworkError when another host answered. */
export function parseResponseBody(route: RouteDefinition, status: number, text: string): unknown {
  const expectedStatus = getSuccessStatus(route);
  if (status === expectedStatus) return route.response ? parseJson(route, status, text) : undefined;
  const body = parseJson(route, status, text);
  if (isProblem(body)) throw new ApiError(body);
  throw new NetworkError(
    `${route.method} ${route.path} answered status ${status}; expected ${expectedStatus}`,
  );
}

/** On Android, expo/fetch leaves `text()` pending when the body fails, even after an abort. */
function readResponseText(response: Response, signal: AbortSignal): Promise<string> {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () =>
      reject(new Error(`Response exceeded REQUEST_TIMEOUT_MS ${REQUEST_TIMEOUT_MS}`)),
    );
    response.text().then(resolve, reject);
  });
}

export async function sendApiRequest(
  { apiUrl, fetch, accessToken }: RequestOptions,
  route: RouteDefinition,
  input: RequestInput,
): Promise<unknown> {
  const headers: Record<string, string> = {};
  if (accessToken) headers.authorization = `Bearer ${accessToken}`;
  if (input.body) headers['content-type'] = 'application/json';
  const body = input.formData ?? JSON.stringify(input.body);
  const abortController = new AbortController();
  const timeout = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  const throwNetworkError = (cause: unknown): never => {
    throw new NetworkError(`${route.method} ${route.path} received no complete response`, {
      cause,
    });
  };

  try {
    const url = apiUrl + buildRequestPath(route, input);
    const response = await fetch(url, {
      method: route.method,
      headers,
      body,
      signal: abortController.signal,
    }).catch(throwNetworkError);
    // Content-Disposition distinguishes a download from a captive portal's 200 page.
    if (route.response === 'binary' && response.ok && response.headers.has('content-disposition'))
      return response;
    return parseResponseBody(
      route,
      response.status,
      await readResponseText(response, abortController.signal).catch(throwNetworkError),
    );
  } finally {
    clearTimeout(timeout);
  }
}

export function createApiClient(
  sendRequest: (route: RouteDefinition, input: RequestInput) => Promise<unknown>,
): ApiClient {
  const entries = Object.entries<RouteDefinition>(apiRoutes).map(([name, route]) => [
    name,
    (input: RequestInput = {}) => sendRequest(route, input),
  ]);
  return Object.fromEntries(entries) as ApiClient;
}

/** Calls a route whose name is a type parameter, which `client[routeName](input)` cannot type. */
export function callRoute<Name extends RouteName>(
  client: ApiClient,
  routeName: Name,
  input: unknown,
): Promise<ApiOutput<Name>> {
  const sendRequest = client[routeName] as (input: unknown) => Promise<unknown>;
  return sendRequest(input) as Promise<ApiOutput<Name>>;
}
