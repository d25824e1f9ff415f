import { huntsByDay } from "../src/components/calendar/days";

const local = (time: string) => new Date(time).toISOString();
const daysOf = (from: string, to: string) =>
  [...huntsByDay([{ startAt: local(from), endAt: local(to) }], "2027-10-15")]
    .filter(([, hunts]) => hunts.length > 0)
    .map(([day]) => day);

it("puts a hunt on each day that it touches, and not on one that begins as it ends", () => {
  expect(daysOf("2027-10-05T22:00", "2027-10-06T03:00")).toEqual(["2027-10-05", "2027-10-06"]);
  expect(daysOf("2027-10-05T00:00", "2027-10-06T00:00")).toEqual(["2027-10-05"]);
});

it("keeps to the month, however long the hunt", () => {
  expect(daysOf("1970-01-02T00:00", "2999-01-01T00:00")).toHaveLength(31);
});
