import type { MapHandle, MapLayer } from "@hgm/map/contract";
import { TRACK_STYLES, wholeTracks } from "@hgm/map/layers/film";
import { REPORTS_LAYER } from "@hgm/map/layers/reports";
import type { DiaryEntry } from "@hgm/shared/schemas/diary";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { actorsOf, useDiaryEntry, useFilm } from "../../services/diary/queries";
import { sceneOf } from "../../services/diary/scene";
import { useShownReports } from "../../services/reports/use-shown-reports";
import { useUser } from "../../stores/session";
import { useWide } from "../../theme/theme";
import { useTappedParcel } from "../layers/use-tapped-parcel";
import { GroundMap } from "../map/GroundMap";
import { MapDock } from "../map/MapDock";
import { ReportView } from "../reports/ReportView";
import { useReportsLayer } from "../reports/use-reports-layer";
import { Button } from "../ui/Button";
import { ErrorBanner, Loaded } from "../ui/Loaded";
import { page, Screen } from "../ui/Screen";
import { WithSidePanel } from "../ui/SidePanel";
import { EntryEvents, EntryFigures, EntryPhotos, EntryWind } from "./EntryParts";
import { LeaderNotes } from "./LeaderNotes";
import { OwnTracks } from "./OwnTracks";
import { PartyDistances } from "./PartyDistances";

export function EntryScreen(): ReactElement {
  const { t } = useTranslation("common");
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useDiaryEntry(id);
  return (
    <Screen
      title={entry.data?.title ?? t("tabs.diary")}
      subtitle={entry.data?.groundName}
      back="/diary"
      fill
      testID="diary-entry"
    >
      <Loaded query={entry}>{(loaded) => <Entry entry={loaded} />}</Loaded>
    </Screen>
  );
}

function Entry({ entry }: { entry: DiaryEntry }): ReactElement {
  const { t } = useTranslation("diary");
  const wide = useWide();
  const leads = useUser().id === entry.leaderId && entry.ground.role !== "guest";
  const film = useFilm(entry.id);
  const actors = actorsOf(film.data);
  const events = useShownReports(entry.events, entry.id);
  const [openId, setOpenId] = useState<string>();
  const [trackId, setTrackId] = useState<string>();
  const scroll = useRef<ScrollView>(null);
  const open = events.find(({ id }) => id === openId);

  const tracks = useMemo<MapLayer>(
    () => ({
      id: "tracks",
      passive: true,
      styles: TRACK_STYLES,
      content: wholeTracks(actors, trackId),
    }),
    [actors, trackId],
  );
  const marks = useReportsLayer(events, openId);
  const parcel = useTappedParcel();
  const layers = useMemo(() => [...parcel.layers, tracks, marks], [parcel.layers, tracks, marks]);

  // The tracks may arrive after the map has opened. Later changes leave the user's view alone.
  const view = useRef<MapHandle>(null);
  const scene = useMemo(() => sceneOf(entry, actors), [entry, actors]);
  const frameScene = useEffectEvent(() => scene && view.current?.show(scene));
  useEffect(() => void frameScene(), [actors]);

  function pickTrack(subjectId: string): void {
    setTrackId(subjectId === trackId ? undefined : subjectId);
    if (subjectId !== trackId) scroll.current?.scrollTo({ y: 0 });
  }

  const map = (
    <GroundMap
      ref={view}
      initial={scene}
      ground={entry.ground}
      layers={layers}
      controls={wide}
      chip={wide || "round"}
      onPress={(press) => {
        parcel.onPress(press);
        if (press.hit?.layerId === REPORTS_LAYER) setOpenId(press.hit.id);
      }}
    >
      <MapDock card={parcel.card} />
    </GroundMap>
  );
  const details = (
    <>
      <Button
        icon="play"
        label={t("play")}
        testID="play-report"
        onPress={() => router.push(`/diary/${entry.id}/film`)}
      />
      <ErrorBanner error={film.error} />
      <EntryFigures entry={entry} />
      <EntryEvents events={events} onOpen={setOpenId} />
      <EntryPhotos events={events} onOpen={setOpenId} />
      <LeaderNotes entry={entry} editable={leads} />
      <PartyDistances entry={entry} actors={actors} chosenId={trackId} onChoose={pickTrack} />
      <EntryWind winds={entry.winds} />
      <OwnTracks entry={entry} />
    </>
  );

  return (
    <>
      {wide ? (
        <WithSidePanel panel={details}>{map}</WithSidePanel>
      ) : (
        <ScrollView ref={scroll}>
          <View style={styles.map}>{map}</View>
          <View style={page.column}>{details}</View>
        </ScrollView>
      )}
      {open && (
        <ReportView
          report={open}
          organiser={leads || entry.ground.role === "admin"}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 380 } });
