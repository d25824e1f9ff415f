import type { WatchFeed } from "@hgm/shared/schemas/watch";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useNow } from "../../hooks/use-now";
import { askLocationAccess } from "../../services/live/location-access";
import { takeLocations } from "../../services/live/own-fix";
import { watchReceiver } from "../../services/live/receiver";
import { directionText, distanceText, fixText } from "../../services/live/wording";
import { type Sighting, sightingsFrom, wearerAt } from "../../services/watch/sightings";
import { useOwnPosition } from "../../stores/own-position";
import { space } from "../../theme/tokens";
import { Text } from "../ui/Text";
import { WatchDial } from "./WatchDial";

function useWristFix(): ReturnType<typeof useOwnPosition.getState>["fix"] {
  const access = useOwnPosition((own) => own.access);
  useEffect(() => void askLocationAccess(), []);
  useEffect(
    () =>
      access === "granted" ? watchReceiver((location) => takeLocations([location])) : undefined,
    [access],
  );
  return useOwnPosition((own) => own.fix);
}

function SightingLines({ sighting, now }: { sighting: Sighting; now: number }): ReactElement {
  const { t } = useTranslation("watch");
  const { name, way, fix, state, stale } = sighting;
  return (
    <View testID={`sighting-${name}`}>
      <Text center variant="strong" color={stale ? "faint" : "text"}>
        {name}
        {way && ` · ${distanceText(way.metres)} ${directionText(way.bearing)}`}
      </Text>
      <Text center variant="small" color={stale || !fix ? "amber" : "secondary"}>
        {fix ? fixText({ at: Date.parse(fix.ts), state }, now) : t("unplaced")}
      </Text>
    </View>
  );
}

/** The dial, and below it the same hunters and dogs in words. */
export function WatchFace({ feed, size }: { feed: WatchFeed; size: number }): ReactElement {
  const { t } = useTranslation("watch");
  const now = useNow();
  const wearer = wearerAt(feed, useWristFix(), now);
  const sightings = sightingsFrom(wearer, feed.subjects, now);
  const note =
    sightings.length === 0 ? t(feed.hunt ? "alone" : "noHunt") : !wearer && t("noOwnFix");
  return (
    <ScrollView
      tabIndex={0}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom: size / 3 }}
    >
      {note ? (
        <Text
          center
          variant="small"
          color="secondary"
          style={{ padding: size / 7, paddingTop: size / 3.5 }}
        >
          {note}
        </Text>
      ) : (
        <WatchDial sightings={sightings} size={size} />
      )}
      <View style={{ gap: space.md, paddingHorizontal: size / 12, paddingTop: space.sm }}>
        {sightings.map((sighting) => (
          <SightingLines key={sighting.id} sighting={sighting} now={now} />
        ))}
      </View>
    </ScrollView>
  );
}
