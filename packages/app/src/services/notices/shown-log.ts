import AsyncStorage from "@react-native-async-storage/async-storage";

const STORAGE_KEY = "notices:shown";
const MOST_KEPT = 300;

/** When each notice was shown on this device, by its key. A time ahead is a scheduled reminder. */
export type ShownLog = Map<string, number>;

let last: Promise<unknown> = Promise.resolve();

/** One at a time, since the socket and a reply may bring the same notice at once. */
export function withShownLog<Result>(work: (log: ShownLog) => Promise<Result>): Promise<Result> {
  const turn = last.then(async () => {
    const log: ShownLog = new Map(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? "[]"));
    const result = await work(log);
    const newest = [...log].sort(([, a], [, b]) => b - a).slice(0, MOST_KEPT);
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(newest));
    return result;
  });
  last = turn.catch(() => {});
  return turn;
}
