import { catchUp } from "../src/services/link/catch-up";
import { link } from "../src/services/link/link";
import { queryClient } from "../src/services/query-client";

const PATHS = ["/notices", "/dogs"];
const outdated = () => PATHS.filter((path) => queryClient.getQueryState([path, {}]).isInvalidated);

beforeEach(() => {
  jest.useFakeTimers();
  for (const path of PATHS) queryClient.setQueryData([path, {}], {});
});

afterEach(() => {
  queryClient.clear();
  jest.restoreAllMocks();
});

it("fetches notices at once, and the rest when its turn comes", async () => {
  jest.spyOn(link, "send").mockResolvedValue({ waitMs: 30_000 });
  catchUp();
  await jest.advanceTimersByTimeAsync(29_000);
  expect(outdated()).toEqual(["/notices"]);
  await jest.advanceTimersByTimeAsync(1000);
  expect(outdated()).toEqual(PATHS);
});

it("does not wait for a server that gives no turn", async () => {
  catchUp();
  await jest.advanceTimersByTimeAsync(1);
  expect(outdated()).toEqual(PATHS);
});

it("gives up its turn when the link goes down again", async () => {
  jest.spyOn(link, "send").mockResolvedValue({ waitMs: 30_000 });
  const callOff = catchUp();
  await jest.advanceTimersByTimeAsync(1000);
  callOff();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(outdated()).toEqual(["/notices"]);
});
