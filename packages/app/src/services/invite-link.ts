import { normaliseCode } from "@hgm/shared/rules/typed-code";
import { originOf } from "./session/server-address";

/** A code as typed, or the code and server of a link, even within the message that it came in. */
export function readInvite(text: string): { code: string; server?: string } {
  const [, address, code] = /(\S+)\/app\/invite\/([a-z\d-]+)/i.exec(text) ?? [];
  return address && code
    ? { code: normaliseCode(code), server: originOf(address) }
    : { code: normaliseCode(text) };
}

/** Opens the installed phone app at an invite. */
export function appInviteLink(code: string, server: string): string {
  return `huntinggroupmap://invite/${encodeURIComponent(code)}?server=${encodeURIComponent(server)}`;
}

/** In two halves, to be read aloud. */
export function spacedCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}
