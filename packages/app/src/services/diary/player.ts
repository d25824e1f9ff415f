import type { Actor } from "@hgm/map/layers/film";
import type { DiaryEntry } from "@hgm/shared/schemas/diary";
import {
  advance,
  atEvent,
  atTime,
  FILM_SPEEDS,
  type FilmClock,
  isOver,
  type Reel,
  startOf,
  usualSpeed,
} from "@hgm/shared/tracks/film-clock";
import { createStore, type StoreApi } from "zustand";

export interface PlayerState extends FilmClock {
  playing: boolean;
  speed: number;
}

export interface Player {
  reel: Reel;
  store: StoreApi<PlayerState>;
  play(): void;
  pause(): void;
  seek(time: number): void;
  /** An index before the first event is the start, and one after the last is the end. */
  showEvent(index: number): void;
  nextSpeed(): void;
}

/** A frame this late comes after a pause, such as a locked phone, which the film must not skip. */
const LONGEST_FRAME_MS = 250;

/** The hunt's own span, widened to any event or movement that a phone's clock put outside it. */
export function reelOf(
  entry: Pick<DiaryEntry, "startedAt" | "endedAt" | "events">,
  actors: Actor[],
): Reel {
  const moments = entry.events.map(({ ts }) => Date.parse(ts));
  const setOffs = actors.flatMap(
    ({ stretches }) => stretches.find(({ length }) => length > 1)?.[0]?.at ?? [],
  );
  const from = Math.min(Date.parse(entry.startedAt), ...moments, ...setOffs);
  return { from, to: Math.max(from + 1000, Date.parse(entry.endedAt), ...moments), moments };
}

export function createPlayer(reel: Reel): Player {
  const store = createStore<PlayerState>(() => ({
    ...startOf(reel),
    playing: false,
    speed: usualSpeed(reel),
  }));
  let frame = 0;

  function runFrom(before?: number): void {
    frame = requestAnimationFrame((now) => {
      const state = store.getState();
      const clock = advance(
        reel,
        state,
        Math.min(LONGEST_FRAME_MS, now - (before ?? now)),
        state.speed,
      );
      const playing = !isOver(reel, clock);
      if (playing) runFrom(now);
      store.setState({ ...clock, playing });
    });
  }

  return {
    reel,
    store,
    play() {
      cancelAnimationFrame(frame);
      store.setState({ ...(isOver(reel, store.getState()) && startOf(reel)), playing: true });
      runFrom();
    },
    pause() {
      cancelAnimationFrame(frame);
      store.setState({ playing: false });
    },
    seek: (time) => store.setState(atTime(reel, time)),
    showEvent(index) {
      if (index < 0) store.setState(startOf(reel));
      else
        store.setState(index < reel.moments.length ? atEvent(reel, index) : atTime(reel, reel.to));
    },
    nextSpeed: () =>
      store.setState(({ speed }) => ({ speed: FILM_SPEEDS.find((faster) => faster > speed) ?? 1 })),
  };
}
