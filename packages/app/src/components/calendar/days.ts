import dayjs from "dayjs";
import { type HuntTimes, spanOf } from "../../services/hunts/times";

/** The calendar day of a moment in the device's time zone, as `2027-10-05`. */
export function dayOf(moment: dayjs.ConfigType): string {
  return dayjs(moment).format("YYYY-MM-DD");
}

/** The local midnights around the month of a day. They are not always whole days apart. */
export function monthAround(day: string): { from: string; to: string } {
  const first = dayjs(day).startOf("month");
  return { from: first.toISOString(), to: first.add(1, "month").toISOString() };
}

/** A hunt's first and last local day. One that ends at midnight ends the day before. */
export function daysOf(hunt: HuntTimes): { from: string; to: string } {
  const held = spanOf(hunt);
  // The server lists hunts by their plan, so one that was held in another month stays where it was.
  const [start, end] = dayjs(held[0]).isSame(hunt.startAt, "month")
    ? held
    : [hunt.startAt, hunt.endAt];
  return { from: dayOf(start), to: dayOf(Date.parse(end) - 1) };
}

/** A month's hunts under each local day that they touch. */
export function huntsByDay<Span extends HuntTimes>(
  hunts: Span[],
  dayInMonth: string,
): Map<string, Span[]> {
  const first = dayjs(dayInMonth).startOf("month");
  const spans = hunts.map((hunt) => ({ hunt, ...daysOf(hunt) }));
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
