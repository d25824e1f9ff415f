import { REPORTS_LAYER } from "@hgm/map/layers/reports";
import type { DiaryEntry, Film } from "@hgm/shared/schemas/diary";
import { useFocusEffect, useLocalSearchParams } from "expo-router";
import { type ReactElement, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useStore } from "zustand";
import { createPlayer, reelOf } from "../../services/diary/player";
import { actorsOf, useDiaryEntry, useFilm } from "../../services/diary/queries";
import { sceneOf } from "../../services/diary/scene";
import { EntryEvents } from "../diary/EntryParts";
import { useTappedParcel } from "../layers/use-tapped-parcel";
import { GroundMap } from "../map/GroundMap";
import { MapDock } from "../map/MapDock";
import { useReportsLayer } from "../reports/use-reports-layer";
import { Loaded } from "../ui/Loaded";
import { Screen } from "../ui/Screen";
import { Sheet } from "../ui/Sheet";
import { WithSidePanel } from "../ui/SidePanel";
import { CAPTION_ROOM, FilmCaption } from "./FilmCaption";
import { FilmControls } from "./FilmControls";
import { useActorLayer } from "./use-actor-layer";

/** In a lower window, keeping room for the captions would leave the hunt a speck. */
const TALL_WINDOW_PX = 640;

export function FilmScreen(): ReactElement {
  const { t } = useTranslation("diary");
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useDiaryEntry(id);
  const film = useFilm(id);
  return (
    <Screen
      title={entry.data?.title ?? t("play")}
      subtitle={entry.data?.groundName}
      back={`/diary/${id}`}
      fill
      testID="film"
    >
      <Loaded query={entry}>
        {(loaded) => (
          <Loaded query={film}>{(tracks) => <Theatre entry={loaded} film={tracks} />}</Loaded>
        )}
      </Loaded>
    </Screen>
  );
}

function Theatre({ entry, film }: { entry: DiaryEntry; film: Film }): ReactElement {
  const { t } = useTranslation("diary");
  const { events, startedAt, endedAt } = entry;
  const actors = actorsOf(film);
  const player = useMemo(
    () => createPlayer(reelOf({ events, startedAt, endedAt }, actors)),
    [events, startedAt, endedAt, actors],
  );
  const scene = useMemo(() => sceneOf(entry, actors), [entry, actors]);
  const isTall = useWindowDimensions().height >= TALL_WINDOW_PX;
  const [listing, setListing] = useState(false);
  useFocusEffect(
    useCallback(() => {
      player.play();
      return player.pause;
    }, [player]),
  );

  // Only a new event renders this component. Everything that moves goes straight to the map.
  const shown = useStore(player.store, (state) => state.shown);
  const marks = useReportsLayer(
    useMemo(() => events.slice(0, shown), [events, shown]),
    events[shown - 1]?.id,
  );
  const cast = useActorLayer(player, actors);
  const parcel = useTappedParcel();
  const layers = useMemo(() => [...parcel.layers, marks, cast], [parcel.layers, marks, cast]);

  function jumpTo(eventId: string): void {
    player.showEvent(events.findIndex(({ id }) => id === eventId));
    setListing(false);
  }
  const list = <EntryEvents events={events} onOpen={jumpTo} />;

  return (
    <WithSidePanel panel={list}>
      <GroundMap
        ground={entry.ground}
        layers={layers}
        initial={scene}
        padding={isTall ? CAPTION_ROOM : undefined}
        onPress={(press) => {
          parcel.onPress(press);
          if (press.hit?.layerId === REPORTS_LAYER) jumpTo(press.hit.id);
        }}
      >
        <FilmCaption player={player} report={events[shown - 1]} />
        <MapDock card={parcel.card} />
      </GroundMap>
      <FilmControls player={player} events={events} onList={() => setListing(true)} />
      <Sheet open={listing} title={t("film.jump")} onClose={() => setListing(false)}>
        {list}
      </Sheet>
    </WithSidePanel>
  );
}
