import type { z } from "zod";

export type Method = "get" | "post" | "put" | "patch" | "delete";

/** One REST call, declared once for the server, the client and `/openapi.json`. */
export interface Endpoint {
  method: Method;
  /** With `:name` for each parameter. `id` and names that end in `Id` are UUIDs. */
  path: string;
  summary: string;
  /** `user` (the default) needs an access token; `device` routes check a secret of their own. */
  auth?: "user" | "device" | "none";
  query?: z.ZodObject;
  /** A JSON body. A call without one is read as `{}`. */
  body?: z.ZodType;
  /** The body is a file, which the route streams and limits itself. */
  upload?: true;
  /** A JSON reply. */
  reply?: z.ZodType;
  /** The reply is a file of this media type. */
  download?: string;
  /** The status of success, when it is not 200. */
  status?: 201;
}

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

type ParamNames<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E["path"]>, string>;
export type ReplyOf<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.output<E["reply"]>
  : E extends { download: string }
    ? ArrayBuffer
    : unknown;

/** What a caller passes: the path's parameters, and the query and body where there are any. */
export type ArgsOf<E extends Endpoint> = ([ParamNames<E["path"]>] extends [never]
  ? { params?: undefined }
  : { params: ParamsOf<E> }) &
  (E extends { query: z.ZodObject } ? { query?: z.input<E["query"]> } : { query?: undefined }) &
  (E extends { body: z.ZodType }
    ? { body: z.input<E["body"]> }
    : E extends { upload: true }
      ? { body: Blob | ArrayBuffer | Uint8Array | FormData }
      : { body?: undefined });

export function pathOf(call: Pick<Endpoint, "path">, params: Record<string, string> = {}): string {
  return call.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ""));
}
