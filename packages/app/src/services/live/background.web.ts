import { BACKGROUND_INTERVAL_MS } from "@hgm/shared/rules/fix-age";
import { sendFromPocket } from "./pocket";
import { locateNow } from "./receiver.web";

let timer: ReturnType<typeof setInterval> | undefined;

/** A browser has one permission for both. */
export async function askBackgroundAccess(): Promise<void> {}

/** Goes on asking from a hidden page, which many browsers leave unanswered. */
export async function startBackgroundSharing(): Promise<void> {
  timer ??= setInterval(async () => {
    const location = document.hidden && (await locateNow());
    if (location) await sendFromPocket([location]);
  }, BACKGROUND_INTERVAL_MS);
}

export async function stopBackgroundSharing(): Promise<void> {
  clearInterval(timer);
  timer = undefined;
}
