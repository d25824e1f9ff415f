import type { Hunt } from "@hgm/shared/schemas/hunt";

export type HuntTimes = Pick<Hunt, "startAt" | "endAt"> &
  Partial<Pick<Hunt, "startedAt" | "endedAt">>;

/** When a finished hunt took place, as the diary has it, and for any other the plan. */
export function spanOf({
  startAt,
  endAt,
  startedAt,
  endedAt,
}: HuntTimes): [from: string, to: string] {
  return startedAt && endedAt ? [startedAt, endedAt] : [startAt, endAt];
}
