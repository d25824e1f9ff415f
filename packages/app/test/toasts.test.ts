import { dismissToast, toast, useToasts } from "../src/components/ui/toast";

const queued = () => useToasts.getState().queue.map(({ message }) => message);

beforeEach(() => {
  jest.useFakeTimers();
  useToasts.setState({ queue: [] });
});

it("drops a confirmation that is overtaken, and brings news back for its full time", () => {
  toast("Invited", { tone: "neutral" });
  jest.advanceTimersByTime(5000);
  toast("Copied");
  toast("Saved");
  expect(queued()).toEqual(["Saved", "Invited"]);
  jest.advanceTimersByTime(11_999);
  expect(queued()).toEqual(["Invited"]);
  jest.advanceTimersByTime(1);
  expect(queued()).toEqual([]);
});

it("keeps a warning in front of any amount of calmer news", () => {
  toast("New stand", { tone: "amber" });
  for (const message of "abcdef") toast(message, { tone: "neutral" });
  expect(queued()).toEqual(["New stand", "f", "e", "d"]);
  dismissToast();
  expect(queued()[0]).toBe("f");
});
