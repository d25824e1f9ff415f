import type { Hunt } from "@hgm/shared/schemas/hunt";
import dayjs from "dayjs";

/** The calendar day of a moment in the device's time zone, as `2027-10-05`. */
export function dayOf(moment: dayjs.ConfigType): string {
  return dayjs(moment).format("YYYY-MM-DD");
}

/** The local midnights around the month of a day. They are not always whole days apart. */
export function monthAround(day: string): { from: string; to: string } {
  const first = dayjs(day).startOf("month");
  return { from: first.toISOString(), to: first.add(1, "month").toISOString() };
}

/** A month's hunts under each local day that they touch. One that ends at midnight ends the day before. */
export function huntsByDay<Span extends Pick<Hunt, "startAt" | "endAt">>(
  hunts: Span[],
  dayInMonth: string,
): Map<string, Span[]> {
  const first = dayjs(dayInMonth).startOf("month");
  const spans = hunts.map((hunt) => ({
    hunt,
    from: dayOf(hunt.startAt),
    to: dayOf(Date.parse(hunt.endAt) - 1),
  }));
  return new Map(
    Array.from({ length: first.daysInMonth() }, (_, index) => {
      const day = dayOf(first.add(index, "day"));
      return [
        day,
        spans.filter(({ from, to }) => from <= day && day <= to).map(({ hunt }) => hunt),
      ];
    }),
  );
}
