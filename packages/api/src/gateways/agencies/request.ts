import { AgencyFault } from "./fault";

export const MAX_REPLY_BYTES = 8 * 1024 * 1024;
const USER_AGENT = "hunting-group-map/1";

export interface AgencyReply {
  bytes: Buffer;
  headers: Headers;
}

export interface RequestOptions {
  /** `user:password`, for HTTP Basic. */
  basic?: string;
  timeoutMs: number;
}

function faultOf({ status, headers }: Response): AgencyFault {
  const message = `it answered HTTP ${status}`;
  if (status === 401 || status === 403) return new AgencyFault("refused", message);
  if (status === 404 || status === 204) return new AgencyFault("absent", message);
  return new AgencyFault("error", message, (Number(headers.get("retry-after")) || 0) * 1000);
}

async function readBody(response: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  await response.body?.pipeTo(
    new WritableStream({
      write(chunk: Uint8Array) {
        size += chunk.length;
        if (size > MAX_REPLY_BYTES) throw new AgencyFault("bad_reply", "its reply is over 8 MB");
        chunks.push(chunk);
      },
    }),
  );
  return Buffer.concat(chunks);
}

/** One GET, bounded in time and size. Redirects are not followed: they could lead to any host. */
export async function request(url: string, options: RequestOptions): Promise<AgencyReply> {
  const signal = AbortSignal.timeout(options.timeoutMs);
  const headers: Record<string, string> = { "user-agent": USER_AGENT };
  if (options.basic)
    headers.authorization = `Basic ${Buffer.from(options.basic).toString("base64")}`;
  try {
    const response = await fetch(url, { headers, signal, redirect: "manual" });
    if (response.status === 200)
      return { bytes: await readBody(response), headers: response.headers };
    await response.body?.cancel();
    throw faultOf(response);
  } catch (error) {
    if (error instanceof AgencyFault) throw error;
    throw signal.aborted
      ? new AgencyFault("timeout", `it did not answer within ${options.timeoutMs / 1000} s`)
      : new AgencyFault("unreachable", "it could not be reached");
  }
}

/** How long the agency lets a reply be reused, or undefined where it does not say. */
export function lifetimeMs(headers: Headers, now: number): number | undefined {
  const control = headers.get("cache-control") ?? "";
  if (/\bno-(store|cache)\b/i.test(control)) return 0;
  const maxAge = /\bmax-age=(\d+)/i.exec(control)?.[1];
  if (maxAge) return Math.max(0, Number(maxAge) - (Number(headers.get("age")) || 0)) * 1000;
  const expires = headers.get("expires");
  return expires ? Math.max(0, Date.parse(expires) - now || 0) : undefined;
}

/** Fills an address template. Only the values are escaped; unknown names are left as they are. */
export function fillUrl(template: string, values: Record<string, string | number>): string {
  return template.replace(/\{(\w+)\}/g, (whole, name: string) =>
    Object.hasOwn(values, name)
      ? encodeURIComponent(String(values[name])).replaceAll("%2C", ",")
      : whole,
  );
}
