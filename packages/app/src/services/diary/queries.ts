import type { Actor } from "@hgm/map/layers/film";
import { HUNTER_COLOUR } from "@hgm/map/layers/party";
import { getDiaryEntry, getFilm } from "@hgm/shared/api/diary";
import { DOG_COLOUR_HEX } from "@hgm/shared/dogs/colours";
import type { DiaryEntry, Film } from "@hgm/shared/schemas/diary";
import { decodeFilmPath } from "@hgm/shared/tracks/film-path";
import type { UseQueryResult } from "@tanstack/react-query";
import { useApi } from "../queries";

/** Not orange, which is the hunters' colour. */
const { orange, ...DOG_COLOURS } = DOG_COLOUR_HEX;

export function useDiaryEntry(id: string): UseQueryResult<DiaryEntry> {
  return useApi(getDiaryEntry, { params: { id } });
}

export function useFilm(id: string): UseQueryResult<Film> {
  return useApi(getFilm, { params: { id } });
}

const NOBODY: Actor[] = [];
/** An entry and its film share one decoding of up to 100,000 points. */
const casts = new WeakMap<Film, Actor[]>();

/** The same array for the same film. */
export function actorsOf(film: Film | undefined): Actor[] {
  if (!film) return NOBODY;
  const colours = Object.values(DOG_COLOURS);
  let dogs = 0;
  const actors =
    casts.get(film) ??
    film.tracks.map(({ path, ...subject }) => ({
      ...subject,
      colour: (subject.subjectType === "dog" && colours[dogs++ % colours.length]) || HUNTER_COLOUR,
      stretches: decodeFilmPath(path),
    }));
  casts.set(film, actors);
  return actors;
}
