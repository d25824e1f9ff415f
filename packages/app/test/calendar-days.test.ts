import { huntsByDay } from "../src/components/calendar/days";

const local = (time: string) => new Date(time).toISOString();
const daysOf = (from: string, to: string, held = {}) =>
  [...huntsByDay([{ startAt: local(from), endAt: local(to), ...held }], "2027-10-15")]
    .filter(([, hunts]) => hunts.length > 0)
    .map(([day]) => day);

it("puts a hunt on each day that it touches, and not on one that begins as it ends", () => {
  expect(daysOf("2027-10-05T22:00", "2027-10-06T03:00")).toEqual(["2027-10-05", "2027-10-06"]);
  expect(daysOf("2027-10-05T00:00", "2027-10-06T00:00")).toEqual(["2027-10-05"]);
});

it("keeps to the month, however long the hunt", () => {
  expect(daysOf("1970-01-02T00:00", "2999-01-01T00:00")).toHaveLength(31);
});

it("puts a finished hunt on the day that it was held, and loses none between two months", () => {
  const heldOn = (day: string) => ({
    startedAt: local(`${day}T08:00`),
    endedAt: local(`${day}T12:00`),
  });
  const plan = ["2027-10-01T07:00", "2027-10-01T15:00"] as const;
  expect(daysOf(...plan, heldOn("2027-10-02"))).toEqual(["2027-10-02"]);
  expect(daysOf(...plan, heldOn("2027-09-30"))).toEqual(["2027-10-01"]);
});
