import { CallFailure } from "@hgm/shared/api/client";
import { getTile } from "@hgm/shared/api/layers";
import { tileKey, tilesOf, type Tile } from "@hgm/shared/geo/tiles";
import { useConnection } from "../../stores/connection";
import { changeDownload, forgetDownload, useMapDownloads } from "../../stores/map-downloads";
import type { MapDownload } from "../../stores/map-downloads";
import { api } from "../api";
import { tileStore } from "./tile-store";
import type { Shelf } from "./tile-store-contract";
import { tileParams, TILE_TIMEOUT_MS } from "./tile-call";

const TILES_AT_A_TIME = 6;
/** After so many failures in a row, the link or the agency is down and the rest can wait. */
const FAILURES_BEFORE_WAITING = 12;
export const RETRY_MS = 10_000;
const REPORT_EVERY_MS = 300;

const runs = new Map<string, { stop: AbortController; ended: Promise<void> }>();

/** The tile's size once it is stored, or undefined if it is not to be had. */
async function keepTile(
  shelf: Shelf,
  tile: Tile,
  signal: AbortSignal,
): Promise<number | undefined> {
  const stored = await tileStore.sizeOf(shelf, tile);
  if (stored !== undefined) return stored;
  try {
    const args = { params: tileParams(shelf.layer, tile), query: { purpose: "download" as const } };
    const bytes = await api.call(getTile, args, { signal, timeout: TILE_TIMEOUT_MS });
    // A hotspot answers everything with its own page, which must not be kept as a map.
    if (![0x89, 0xff].includes(new Uint8Array(bytes)[0] ?? 0)) {
      throw new CallFailure(0, { error: "network", message: "The reply is not a picture." });
    }
    await tileStore.write(shelf, tile, bytes);
    return bytes.byteLength;
  } catch (error) {
    if (error instanceof CallFailure && [403, 404].includes(error.status)) return undefined;
    throw error;
  }
}

/** Goes through the plan once. What is stored already is counted, and so a download resumes. */
async function onePass(
  download: MapDownload,
  sizes: Map<string, number | undefined>,
  signal: AbortSignal,
): Promise<MapDownload["state"]> {
  const { groundId, plan } = download;
  const progress = { done: 0, absent: 0, bytes: 0 };
  let isFull = false;
  let reportedAt = Date.now();
  let breather: Promise<void> | undefined;
  const report = () => {
    reportedAt = Date.now();
    // The bar does not fall back while a resumed download counts what it has.
    if (progress.done < download.done || signal.aborted) return;
    changeDownload(
      groundId,
      progress.done > download.done ? { ...progress, state: "running" } : progress,
    );
  };

  for (const { layer, blocks } of plan.parts) {
    const waiting = blocks.flatMap(tilesOf).reverse();
    let failures = 0;
    const work = async () => {
      for (let tile = waiting.pop(); tile; tile = waiting.pop()) {
        if (signal.aborted || isFull || failures >= FAILURES_BEFORE_WAITING) return;
        try {
          const key = `${layer}/${tileKey(tile)}`;
          if (!sizes.has(key)) sizes.set(key, await keepTile({ groundId, layer }, tile, signal));
          const size = sizes.get(key);
          progress.done++;
          progress.bytes += size ?? 0;
          if (size === undefined) progress.absent++;
          failures = 0;
        } catch (error) {
          if (error instanceof CallFailure || signal.aborted) failures++;
          else isFull = true;
        }
        if (Date.now() - reportedAt > REPORT_EVERY_MS) {
          report();
          // A phone checks its files without ever yielding, which would freeze the screen.
          breather = pause(0, signal);
        }
        await breather;
      }
    };
    await Promise.all(Array.from({ length: TILES_AT_A_TIME }, work));
    report();
  }
  if (isFull) return "full";
  return progress.done === plan.tiles ? "done" : "waiting";
}

function pause(milliseconds: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(end, milliseconds);
    signal.addEventListener("abort", end);
    function end() {
      clearTimeout(timer);
      signal.removeEventListener("abort", end);
      resolve();
    }
  });
}

async function run(groundId: string, signal: AbortSignal): Promise<void> {
  changeDownload(groundId, { state: "running" });
  const sizes = new Map<string, number | undefined>();
  for (;;) {
    const download = useMapDownloads.getState()[groundId];
    if (!download || signal.aborted) return;
    const state = await onePass(download, sizes, signal);
    if (signal.aborted) return;
    changeDownload(groundId, { state });
    // Without a link, trying would only cost battery. `resumeUnfinished` follows its return.
    if (state !== "waiting" || useConnection.getState().state === "offline") return;
    await pause(RETRY_MS, signal);
  }
}

async function stopRun(groundId: string): Promise<void> {
  const current = runs.get(groundId);
  current?.stop.abort();
  await current?.ended;
}

/** Resolves when the download has finished or been stopped. */
export function resumeDownload(groundId: string): Promise<void> {
  const stop = new AbortController();
  const ended = stopRun(groundId).then(() =>
    stop.signal.aborted ? undefined : run(groundId, stop.signal),
  );
  runs.set(groundId, { stop, ended });
  return ended;
}

/** Starts a download, or extends the ground's earlier one to a new plan. */
export async function startDownload(
  wanted: Pick<MapDownload, "groundId" | "name" | "plan" | "withAerial">,
): Promise<void> {
  await stopRun(wanted.groundId);
  const startedAt = new Date().toISOString();
  const download: MapDownload = {
    ...wanted,
    state: "running",
    done: 0,
    absent: 0,
    bytes: 0,
    startedAt,
  };
  useMapDownloads.setState({ [wanted.groundId]: download });
  await resumeDownload(wanted.groundId);
}

export async function pauseDownload(groundId: string): Promise<void> {
  changeDownload(groundId, { state: "paused" });
  await stopRun(groundId);
}

export async function deleteDownload(groundId: string): Promise<void> {
  await stopRun(groundId);
  forgetDownload(groundId);
  await tileStore.remove(groundId);
}

/** Takes up the downloads that a closed app or a lost link has broken off. */
export function resumeUnfinished(): void {
  for (const { groundId, state } of Object.values(useMapDownloads.getState())) {
    if (state === "running" || state === "waiting") void resumeDownload(groundId);
  }
}

export async function deleteAllDownloads(): Promise<void> {
  await Promise.all([...runs.keys()].map(stopRun));
  useMapDownloads.setState({}, true);
  await tileStore.removeAll();
}
