import type { DownloadPlan } from "@hgm/shared/rules/map-download";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export interface MapDownload {
  groundId: string;
  name: string;
  plan: DownloadPlan;
  withAerial: boolean;
  /** `waiting` goes on by itself once server and agency answer; `paused` and `full` wait for the user. */
  state: "running" | "waiting" | "paused" | "full" | "done";
  /** Tiles dealt with so far, the `absent` ones among them. */
  done: number;
  /** Tiles that the agency does not have, or that may no longer be downloaded. */
  absent: number;
  bytes: number;
  startedAt: string;
}

/** The grounds whose maps are on this device, by id. The tiles are in the tile store. */
export const useMapDownloads = create<Record<string, MapDownload>>()(
  persist(() => ({}), { name: "map-downloads", storage: createJSONStorage(() => AsyncStorage) }),
);

export function changeDownload(groundId: string, change: Partial<MapDownload>): void {
  const download = useMapDownloads.getState()[groundId];
  if (download) useMapDownloads.setState({ [groundId]: { ...download, ...change } });
}

export function forgetDownload(groundId: string): void {
  useMapDownloads.setState(({ [groundId]: _gone, ...others }) => others, true);
}
