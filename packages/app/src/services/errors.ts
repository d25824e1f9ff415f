import { CallFailure } from "@hgm/shared/api/client";
import { i18n, NAMESPACES } from "../i18n/i18n";

/** The server's code for a refusal, or `network` when no answer came. */
export function errorCode(error: unknown): string | undefined {
  return error instanceof CallFailure ? error.code : undefined;
}

/**
 * What to tell the user: `errors.<code>` from any namespace, or else the server's own words.
 * A string is taken as worded already.
 */
export function errorText(error: unknown): string {
  if (typeof error === "string") return error;
  if (!(error instanceof CallFailure)) return i18n.t("errors.unknown");
  return i18n.t(`errors.${error.code}`, { ns: NAMESPACES, defaultValue: error.message });
}
