import { listHunts } from "@hgm/shared/api/hunts";
import { QueryObserver } from "@tanstack/react-query";
import { LIVE_HUNTS, storeHuntNews } from "../src/services/hunts/news";
import { listKeyOf } from "../src/services/queries";
import { queryClient } from "../src/services/query-client";

const hunt = { id: "hunt", status: "live", title: "Morning drive" };
const queryKey = listKeyOf(listHunts, LIVE_HUNTS);
const fetchList = jest.fn();
let stopWatching;

beforeEach(async () => {
  jest.useFakeTimers();
  fetchList.mockReset().mockResolvedValue([hunt]);
  stopWatching = new QueryObserver(queryClient, { queryKey, queryFn: fetchList }).subscribe(
    () => {},
  );
  await jest.advanceTimersByTimeAsync(1);
  fetchList.mockClear();
});

afterEach(() => {
  stopWatching();
  queryClient.clear();
});

it("changes a live hunt in its list without a call", () => {
  storeHuntNews({ ...hunt, title: "Second drive" });
  expect(queryClient.getQueryData(queryKey)).toEqual([{ ...hunt, title: "Second drive" }]);
  expect(fetchList).not.toHaveBeenCalled();
});

it.each([
  ["ends", { ...hunt, status: "finished" }],
  ["starts", { ...hunt, id: "another" }],
])("fetches the list when a hunt %s", (_step, news) => {
  storeHuntNews(news);
  expect(fetchList).toHaveBeenCalledTimes(1);
});

it("fetches again when an older list is on its way", () => {
  void queryClient.invalidateQueries();
  storeHuntNews({ ...hunt, title: "Second drive" });
  expect(fetchList).toHaveBeenCalledTimes(2);
});
