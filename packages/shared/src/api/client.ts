import axios, { type AxiosRequestConfig } from "axios";
import type { Problem } from "../schemas/common";
import { pathOf, type ArgsOf, type Endpoint, type ReplyOf } from "./endpoint";

/** A call that failed. `status` is 0, and `code` is `network`, when no answer came. */
export class CallFailure extends Error {
  readonly code: string;
  readonly details: NonNullable<Problem["details"]>;

  constructor(
    readonly status: number,
    problem: Problem,
  ) {
    super(problem.message);
    this.code = problem.error;
    this.details = problem.details ?? [];
  }

  /** Whether the same call may succeed later, unchanged. */
  get passing(): boolean {
    return this.status === 0 || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

export interface ClientOptions {
  baseUrl: string;
  /** The bearer of each call that needs one: an access token, or a device's secret. */
  token?: () => string | null | undefined | Promise<string | null | undefined>;
  /**
   * Called once when a user's call answers 401. Resolves to a new access token, or to null when the
   * session is over. What it throws, such as a `network` failure, is the call's failure.
   */
  renewToken?: (refused: string | null) => Promise<string | null>;
  /** The server's clock in each reply, with the device's clock before and after the call. */
  onServerTime?: (serverTime: number, sentAt: number, receivedAt: number) => void;
}

export type CallOptions = Pick<
  AxiosRequestConfig,
  "signal" | "timeout" | "headers" | "onUploadProgress" | "onDownloadProgress"
> & {
  /** The reply's headers, by their lower-case names. */
  onHeaders?: (headers: Partial<Record<string, string>>) => void;
  /** An earlier reply to the same call. If it has an `etag` that still holds, it is the reply again. */
  held?: { etag?: string };
};

export type CallArgs<E extends Endpoint> =
  object extends ArgsOf<E>
    ? [args?: ArgsOf<E>, options?: CallOptions]
    : [args: ArgsOf<E>, options?: CallOptions];

export interface Client {
  call<E extends Endpoint>(endpoint: E, ...args: CallArgs<E>): Promise<ReplyOf<E>>;
}

const CALL_TIMEOUT_MS = 20_000;
const FILE_TIMEOUT_MS = 10 * 60_000;

async function problemIn(data: unknown): Promise<Problem | undefined> {
  const isBytes = data instanceof ArrayBuffer || ArrayBuffer.isView(data);
  const body = isBytes ? await new Response(data as ArrayBuffer).json().catch(() => null) : data;
  return typeof (body as Problem | null)?.error === "string" ? (body as Problem) : undefined;
}

export function createClient(client: ClientOptions): Client {
  const http = axios.create({ baseURL: client.baseUrl, validateStatus: null });

  async function send(
    endpoint: Endpoint,
    args: { params?: Record<string, string>; query?: unknown; body?: unknown },
    { onHeaders, held, ...options }: CallOptions,
    token: string | null,
  ): Promise<unknown> {
    const sentAt = Date.now();
    const isRawFile = endpoint.upload && !(args.body instanceof FormData);
    const response = await http
      .request({
        method: endpoint.method,
        url: pathOf(endpoint, args.params),
        params: args.query,
        // axios sends a view's whole buffer, so hand it the view's own bytes.
        data: args.body instanceof Uint8Array ? new Uint8Array(args.body).buffer : args.body,
        responseType: endpoint.download ? "arraybuffer" : "json",
        timeout: endpoint.upload || endpoint.download ? FILE_TIMEOUT_MS : CALL_TIMEOUT_MS,
        ...options,
        headers: {
          ...(isRawFile && { "Content-Type": "application/octet-stream" }),
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(held?.etag && { "If-None-Match": held.etag }),
          ...options.headers,
        },
      })
      .catch((error: unknown) => {
        if (axios.isCancel(error)) throw error;
        throw new CallFailure(0, { error: "network", message: "The server cannot be reached." });
      });

    const serverTime = Number(response.headers["x-server-time"]);
    if (serverTime) client.onServerTime?.(serverTime, sentAt, Date.now());
    onHeaders?.(response.headers as Record<string, string>);
    if (response.status === 304 && held?.etag) return held;
    const isOurs = !endpoint.reply || typeof response.data === "object";
    if (response.status < 300 && isOurs) return response.data;
    const problem = await problemIn(response.data);
    // A proxy's or a hotspot's own page is no verdict on the call, whatever its status.
    if (!problem)
      throw new CallFailure(0, {
        error: "network",
        message: `Something else than the server answered (${response.status}).`,
      });
    throw new CallFailure(response.status, problem);
  }

  return {
    async call<E extends Endpoint>(endpoint: E, ...[args, options = {}]: CallArgs<E>) {
      const token = endpoint.auth === "none" ? null : ((await client.token?.()) ?? null);
      const attempt = (bearer: string | null) =>
        send(endpoint, args ?? {}, options, bearer) as Promise<ReplyOf<E>>;
      try {
        return await attempt(token);
      } catch (error) {
        const expired =
          error instanceof CallFailure &&
          error.status === 401 &&
          (endpoint.auth ?? "user") === "user";
        const renewed = expired && (await client.renewToken?.(token));
        if (!renewed) throw error;
        return attempt(renewed);
      }
    },
  };
}
