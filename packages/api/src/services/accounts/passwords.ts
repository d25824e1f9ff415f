import { hash, verify } from "@node-rs/argon2";
import pLimit from "p-limit";

/** Hashing shares Node's four pool threads with files and tokens, which must not wait behind it. */
const inTurn = pLimit(2);

/** Argon2id, at the library's defaults: 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return inTurn(() => hash(password));
}

/** Without a hash it takes as long, so that the time does not tell which addresses have accounts. */
export async function isPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return inTurn(() => verify(passwordHash, password));
  await hashPassword(password);
  return false;
}
