import type { AnyObjectSchema, InferType } from 'yup';

export const ROLES = ['candidate', 'temp', 'staff'] as const;
export type Role = (typeof ROLES)[number];

/** `anonymous` needs no token; `administrator` is staff with `isAdministrator`. */
type AllowedRole = Role | 'administrator' | 'anonymous';

/** The roles of the people whom a branch manages. */
export const WORKER_ROLES = ['candidate', 'temp'] as const;

/** A kind of data. A write or a live event with a topic refetches the reads that declare it. */
export type Topic =
  | 'account'
  | 'advances'
  | 'applications'
  | 'assignments'
  | 'benefits'
  | 'branches'
  | 'cvs'
  | 'deletion_requests'
  | 'documents'
  | 'evaluations'
  | 'imports'
  | 'messages'
  | 'notifications'
  | 'offers'
  | 'pay_documents'
  | 'saved_offers'
  | 'search_alerts'
  | 'time_entries'
  | 'users';

/** What changes when all of a user's records move to another branch or are purged. */
export const USER_RECORD_TOPICS: Topic[] = [
  'account',
  'advances',
  'applications',
  'assignments',
  'cvs',
  'deletion_requests',
  'documents',
  'evaluations',
  'messages',
  'notifications',
  'pay_documents',
  'time_entries',
  'users',
];

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Path with `:name` parameters. */
  path: `/v1/${string}`;
  summary: string;
  allowedRoles: readonly [AllowedRole, ...AllowedRole[]];
  /** A user whose deletion request is pending reaches only the routes that set this. */
  allowsPendingDeletion?: true;
  /** What a GET route reads, or what another route changes. */
  topics: readonly Topic[];
  params?: AnyObjectSchema;
  query?: AnyObjectSchema;
  /** `multipart` is one file in the part named `file`. */
  body?: AnyObjectSchema | 'multipart';
  /** `binary` is a download. Without a response, the status is 204. */
  response?: AnyObjectSchema | 'binary';
  successStatus?: 201 | 202;
}

export function defineRoute<const Route extends RouteDefinition>(route: Route): Route {
  return route;
}

export function getSuccessStatus(route: RouteDefinition): number {
  return route.response ? (route.successStatus ?? 200) : 204;
}

type InputPart<Route, Part extends string> =
  Route extends Record<Part, infer Schema extends AnyObjectSchema>
    ? Record<Part, InferType<Schema>>
    : unknown;

/** The validated `params`, `query` and `body` that the route declares. */
export type RouteInput<Route> = InputPart<Route, 'params'> &
  InputPart<Route, 'query'> &
  InputPart<Route, 'body'>;

/** The response body; `Binary` is the representation of a download on the caller's side. */
export type RouteOutput<Route, Binary> = Route extends { response: infer Schema }
  ? Schema extends AnyObjectSchema
    ? InferType<Schema>
    : Binary
  : void;
