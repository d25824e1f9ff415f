import { randomInt } from "node:crypto";
import { CODE_ALPHABET } from "@hgm/shared/rules/typed-code";

/** A code for people to read out and type. */
export function randomCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join("");
}
