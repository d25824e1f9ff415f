import type { Actor } from "@hgm/map/layers/film";
import { HUNTER_COLOUR } from "@hgm/map/layers/party";
import { getDiaryEntry, getFilm } from "@hgm/shared/api/diary";
import { DOG_COLOUR_HEX } from "@hgm/shared/dogs/colours";
import type { DiaryEntry, Film } from "@hgm/shared/schemas/diary";
import { decodeFilmPath } from "@hgm/shared/tracks/film-path";
import type { UseQueryResult } from "@tanstack/react-query";
import { prefetchApi, useApi } from "../queries";

export function useDiaryEntry(id: string): UseQueryResult<DiaryEntry> {
  return useApi(getDiaryEntry, { params: { id } });
}

export function useFilm(id: string): UseQueryResult<Film> {
  return useApi(getFilm, { params: { id } });
}

/** The browser has yet to load the entry's screen, which is time enough to fetch and decode. */
export function prefetchEntry(id: string): void {
  void prefetchApi(getDiaryEntry, { params: { id } });
  void prefetchApi(getFilm, { params: { id } }).then(actorsOf);
}

const NOBODY: Actor[] = [];
/** An entry and its film share one decoding of up to 100,000 points. */
const casts = new WeakMap<Film, Actor[]>();

/** The same array for the same film. */
export function actorsOf(film: Film | undefined): Actor[] {
  if (!film) return NOBODY;
  const actors =
    casts.get(film) ??
    film.tracks.map(({ path, dogColour, ...subject }) => ({
      ...subject,
      colour: dogColour ? DOG_COLOUR_HEX[dogColour] : HUNTER_COLOUR,
      stretches: decodeFilmPath(path),
    }));
  casts.set(film, actors);
  return actors;
}
