import { createHmac, timingSafeEqual } from "node:crypto";
import { extname } from "node:path";
import { downloadFile } from "@hgm/shared/api/media";
import { pathOf } from "@hgm/shared/api/endpoint";
import { perServer, type Context } from "../../context";
import { notFound, Refusal } from "../../lib/refusal";

/** A file keeps one URL this long, so that clients can cache it. A URL lasts up to twice this. */
export const URL_PERIOD_MS = 10 * 60_000;

export interface FileGrant {
  fileKey: string;
  expiresAt: number;
  downloadAs?: string;
}

const secretOf = perServer((ctx) => ctx.keyFor("file-url"));

/** Ends in the file's extension, by which players on phones tell its format. */
function tokenOf(ctx: Context, claim: string, extension: string): string {
  const signature = createHmac("sha256", secretOf(ctx)).update(claim + extension);
  return `${claim}.${signature.digest("base64url")}${extension}`;
}

/**
 * A URL at which anyone can fetch a stored file for a short while, so check access first. It costs
 * no query, and suits a list reply.
 */
export function signedUrl(
  ctx: Context,
  fileKey: string,
  { downloadAs }: { downloadAs?: string } = {},
): string {
  const expiresAt = (Math.floor(ctx.clock.now() / URL_PERIOD_MS) + 2) * URL_PERIOD_MS;
  const claim = Buffer.from(JSON.stringify([fileKey, expiresAt, downloadAs])).toString("base64url");
  return ctx.publicUrl + pathOf(downloadFile, { token: tokenOf(ctx, claim, extname(fileKey)) });
}

export function readGrant(ctx: Context, token: string): FileGrant {
  const [claim = "", , extension] = token.split(".");
  const expected = Buffer.from(tokenOf(ctx, claim, extension ? `.${extension}` : ""));
  const given = Buffer.from(token);
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) throw notFound("file");

  const text = Buffer.from(claim, "base64url").toString();
  const [fileKey, expiresAt, downloadAs] = JSON.parse(text) as [string, number, string | null];
  if (expiresAt <= ctx.clock.now()) {
    throw new Refusal(403, "link_expired", "This link has expired. Ask for a new one.");
  }
  return { fileKey, expiresAt, downloadAs: downloadAs ?? undefined };
}
