import { webcrypto } from "node:crypto";
import { errors, jwtVerify, SignJWT, type JWTPayload } from "jose";
import { nowDate, perServer, type Context } from "../../context";

const keysOf = perServer(() => new Map<string, Promise<webcrypto.CryptoKey>>());

/** Each purpose has a key of its own, so a token made for one is worthless for another. */
function keyFor(ctx: Context, purpose: string): Promise<webcrypto.CryptoKey> {
  const keys = keysOf(ctx);
  if (!keys.has(purpose)) {
    keys.set(
      purpose,
      webcrypto.subtle.importKey(
        "raw",
        ctx.keyFor(`token ${purpose}`),
        { name: "HMAC", hash: "SHA-256" },
        false,
        ["sign", "verify"],
      ),
    );
  }
  return keys.get(purpose)!;
}

export async function signToken(
  ctx: Context,
  purpose: string,
  claims: JWTPayload,
  lifeSeconds?: number,
): Promise<string> {
  const token = new SignJWT(claims).setProtectedHeader({ alg: "HS256" }).setIssuedAt(nowDate(ctx));
  if (lifeSeconds) token.setExpirationTime(Math.ceil(ctx.clock.now() / 1000) + lifeSeconds);
  return token.sign(await keyFor(ctx, purpose));
}

/** The claims of a token that this installation made for the purpose and that has not expired. */
export async function readToken<Claims>(
  ctx: Context,
  purpose: string,
  token: string,
): Promise<(Claims & JWTPayload) | undefined> {
  try {
    return (
      await jwtVerify<Claims>(token, await keyFor(ctx, purpose), {
        algorithms: ["HS256"],
        currentDate: nowDate(ctx),
      })
    ).payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
