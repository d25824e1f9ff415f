import { listNotices } from "@hgm/shared/api/notices";
import { turnEvent } from "@hgm/shared/realtime/turn";
import { invalidate, queryClient } from "../query-client";
import { link } from "./link";

/**
 * Fetches what changed unannounced while the link was down: notices at once, and the rest when the
 * server says. The returned function calls off what is still to come.
 */
export function catchUp(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let calledOff = false;
  const fetchRest = (): void =>
    void queryClient.invalidateQueries({
      predicate: ({ queryKey: [path] }) => path !== listNotices.path,
    });

  void invalidate(listNotices.path);
  void link
    .send(turnEvent, {})
    .catch(() => ({ waitMs: 0 }))
    .then(({ waitMs }) => {
      if (!calledOff) timer = setTimeout(fetchRest, waitMs);
    });
  return () => {
    calledOff = true;
    clearTimeout(timer);
  };
}
