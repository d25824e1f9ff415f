import { afterCommit, type Context, inBackground, perServer } from "../../context";
import type { CameraRow } from "../../db/schema/cameras";
import { emitChanged } from "../../realtime/audience";
import { memberIdsOf } from "../access/ground";

const QUIET_MS = 1000;

/** For each ground that was told of something within the last second, what has changed since. */
const waitingOf = perServer((ctx) => {
  const waiting = new Map<string, { paths: Set<string>; timer: NodeJS.Timeout }>();
  ctx.onStop(() => waiting.forEach(({ timer }) => clearTimeout(timer)));
  return waiting;
});

function send(ctx: Context, groundId: string, paths: string[]): void {
  const waiting = waitingOf(ctx);
  const later = new Set<string>();
  const timer = setTimeout(() => {
    waiting.delete(groundId);
    if (later.size > 0) send(ctx, groundId, [...later]);
  }, QUIET_MS);
  waiting.set(groundId, { paths: later, timer: timer.unref() });
  const sent = memberIdsOf(ctx, groundId).then((userIds) => emitChanged(ctx, { userIds }, paths));
  inBackground(ctx, "announcing camera pictures", sent);
}

/** Makes members' galleries fetch again: at once, but once a second while a card pours in. */
export function announceCamera(ctx: Context, camera: Pick<CameraRow, "id" | "groundId">): void {
  const { id, groundId } = camera;
  const paths = [`/grounds/${groundId}/cameras`, `/grounds/${groundId}/gallery`, `/cameras/${id}`];
  afterCommit(ctx, (ctx) => {
    const waiting = waitingOf(ctx).get(groundId);
    if (waiting) paths.forEach((path) => waiting.paths.add(path));
    else send(ctx, groundId, paths);
  });
}
