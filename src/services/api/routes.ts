import type { paths } from './schema';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** Every operation of the API, written as `'GET /coins/{id}/history'`. */
export type Route = {
  [Path in keyof paths]: {
    [Verb in Method]: paths[Path][Verb] extends undefined ? never : `${Uppercase<Verb>} ${Path}`;
  }[Method];
}[keyof paths];

type Operation<R extends Route> = R extends `${infer Verb} ${infer Path extends keyof paths}`
  ? paths[Path][Lowercase<Verb> & Method]
  : never;

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : void;

export type ResponseBody<R extends Route> =
  Operation<R> extends { responses: infer Responses }
    ? JsonContent<Responses[keyof Responses]>
    : never;

export type RequestBody<R extends Route> =
  Operation<R> extends { requestBody: infer Body } ? JsonContent<Body> : undefined;

export interface RequestOptions<R extends Route> {
  path?: Operation<R> extends { parameters: { path: infer Values } } ? Values : never;
  query?: Operation<R> extends { parameters: { query?: infer Values } } ? Values : never;
  body?: RequestBody<R>;
  /** Authenticates with this token instead of the current session's. */
  token?: string;
}
