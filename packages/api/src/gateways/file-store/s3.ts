import { openAsBlob } from "node:fs";
import { Readable } from "node:stream";
import { AwsClient } from "aws4fetch";
import { XMLParser } from "fast-xml-parser";
import { checkedKey, isKey, type FileStore, type ListedFile } from "./file-store";
import { openScratch, throughScratch } from "./scratch";

/** A bucket that has not begun to answer by then counts as lost. Uploads get time for their size. */
const ANSWER_WITHIN_MS = 30_000;
const SLOWEST_UPLOAD_BYTES_PER_MS = 100;

interface Listing {
  ListBucketResult: { Contents?: { Key: string; Size: string }[]; NextContinuationToken?: string };
}

const listingParser = new XMLParser({
  parseTagValue: false,
  isArray: (name) => name === "Contents",
});

/** `s3Url` is `https://ACCESS_KEY:SECRET@host/bucket[/prefix][?region=eu-north-1]`. */
export async function openS3Store(s3Url: string, scratchFolder: string): Promise<FileStore> {
  const url = new URL(s3Url);
  const [bucket, ...folders] = url.pathname.split("/").filter(Boolean);
  if (!bucket) throw new Error("S3_URL must name a bucket: https://KEY:SECRET@host/bucket");
  const bucketUrl = `${url.origin}/${bucket}`;
  const prefix = folders.map((folder) => `${folder}/`).join("");
  const client = new AwsClient({
    accessKeyId: decodeURIComponent(url.username),
    secretAccessKey: decodeURIComponent(url.password),
    region: url.searchParams.get("region") ?? undefined,
    service: "s3",
    retries: 2,
  });
  const withScratchFile = await openScratch(scratchFolder);
  const urlOf = (key: string): string => `${bucketUrl}/${prefix}${checkedKey(key)}`;

  /** Null when the bucket answers 404. */
  async function call(
    address: string,
    init: { method: string; headers?: Record<string, string>; body?: Blob },
  ): Promise<Response | null> {
    const abort = new AbortController();
    const patience = ANSWER_WITHIN_MS + (init.body?.size ?? 0) / SLOWEST_UPLOAD_BYTES_PER_MS;
    const timer = setTimeout(() => abort.abort(new Error("S3 did not answer")), patience);
    try {
      // Without `redirect: "error"`, fetch keeps a copy of the whole upload in memory.
      const reply = await client.fetch(address, {
        ...init,
        redirect: "error",
        signal: abort.signal,
      });
      if (reply.ok) return reply;
      const text = await reply.text();
      if (reply.status === 404) return null;
      throw failureOf(init.method, reply.status, text);
    } finally {
      clearTimeout(timer);
    }
  }

  if (!(await call(bucketUrl, { method: "HEAD" }))) await call(bucketUrl, { method: "PUT" });

  async function putScratchFile(key: string, scratch: string): Promise<number> {
    const body = await openAsBlob(scratch);
    const reply = await call(urlOf(key), { method: "PUT", body });
    if (!reply) throw new Error(`The S3 bucket ${bucket} does not exist`);
    await reply.body?.cancel();
    return body.size;
  }

  return {
    withScratchFile,
    putScratchFile,
    // S3 wants the length first, so a stream is written to a local file on the way.
    put: throughScratch(withScratchFile, putScratchFile),

    async open(key, range) {
      const headers = range && { range: `bytes=${range.start}-${range.end}` };
      const reply = await call(urlOf(key), { method: "GET", headers });
      return reply?.body ? Readable.fromWeb(reply.body) : null;
    },

    async sizeOf(key) {
      const headers = { "accept-encoding": "identity" };
      const reply = await call(urlOf(key), { method: "HEAD", headers });
      return reply && Number(reply.headers.get("content-length"));
    },

    async remove(key) {
      await call(urlOf(key), { method: "DELETE" });
    },

    async *list(): AsyncGenerator<ListedFile> {
      let token: string | undefined;
      do {
        const query = new URLSearchParams({ "list-type": "2", prefix });
        if (token) query.set("continuation-token", token);
        const reply = await call(`${bucketUrl}?${query}`, { method: "GET" });
        if (!reply) throw new Error(`The S3 bucket ${bucket} does not exist`);
        const page = (listingParser.parse(await reply.text()) as Listing).ListBucketResult;
        for (const { Key, Size } of page.Contents ?? []) {
          const key = Key.slice(prefix.length);
          if (isKey(key)) yield { key, size: Number(Size) };
        }
        token = page.NextContinuationToken;
      } while (token);
    },
  };
}

function failureOf(method: string, status: number, text: string): Error {
  const reason = /<Code>(\w+)<\/Code>/.exec(text)?.[1] ?? "";
  const error = new Error(`S3 answered ${method} with ${status} ${reason}`.trim());
  const full = status === 507 || /Quota|StorageFull/.test(reason);
  return full ? Object.assign(error, { code: "ENOSPC" }) : error;
}
