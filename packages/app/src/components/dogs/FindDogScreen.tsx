import { bearingDeg, distanceM } from "@hgm/shared/geo/measure";
import { isStale } from "@hgm/shared/rules/fix-age";
import type { Placed } from "@hgm/shared/rules/fix-quality";
import type { Dog } from "@hgm/shared/schemas/dogs";
import { useFocusEffect } from "expo-router";
import { type ReactElement, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNow } from "../../hooks/use-now";
import { formatDuration } from "../../i18n/format";
import { useDog, useFollow } from "../../services/dogs/use-dog";
import { useWhereabouts } from "../../services/dogs/use-whereabouts";
import { keepLocating } from "../../services/live/locate";
import { askLocationAccess } from "../../services/live/location-access";
import { directionText, distanceText } from "../../services/live/wording";
import { useConnection } from "../../stores/connection";
import { canLocate, useOwnPosition } from "../../stores/own-position";
import { makeStyles } from "../../theme/theme";
import { radius } from "../../theme/tokens";
import { useCompass } from "../live/use-compass";
import { mendLocationAccess } from "../live/sharing-choices";
import { Banner } from "../ui/Banner";
import { EmptyState } from "../ui/EmptyState";
import { Icon } from "../ui/Icon";
import { Column } from "../ui/Layout";
import { Loaded } from "../ui/Loaded";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { DogBadges } from "./DogFigures";
import { DogMap } from "./DogMap";
import { MapAndDetails } from "./MapAndDetails";

export function FindDogScreen(): ReactElement {
  const { t } = useTranslation("dogs");
  const query = useDog();
  useFollow(query.id);
  useFocusEffect(
    useCallback(() => {
      void askLocationAccess();
      return keepLocating();
    }, []),
  );
  return (
    <Screen
      fill
      title={t("find.title")}
      subtitle={query.data?.name}
      back={`/dogs/${query.id}`}
      testID="find-dog"
    >
      <Loaded query={query}>{(dog) => <Finder dog={dog} />}</Loaded>
    </Screen>
  );
}

function Finder({ dog }: { dog: Dog }): ReactElement {
  const { t } = useTranslation(["dogs", "live"]);
  const { fix, track } = useWhereabouts(dog);
  const { fix: own, access } = useOwnPosition();
  const offline = useConnection(({ state }) => state === "offline");
  const now = useNow(5000);
  if (!fix) return <EmptyState icon="locate-outline" title={t("status.notLocated")} />;

  const age = formatDuration(now - fix.at);
  const refused = access !== "unknown" && !canLocate(access);
  const here = own && !isStale(own.at, now) ? own : null;
  return (
    <MapAndDetails map={<DogMap dog={dog} fix={fix} track={track} ownPosition={here} />}>
      {(offline || isStale(fix.at, now)) && (
        <Banner
          tone="amber"
          testID="last-known"
          message={t(offline ? "find.offline" : "find.stale", { age })}
        />
      )}
      {here ? (
        <Pointer from={here} to={fix} />
      ) : (
        <Banner
          icon="locate-outline"
          message={t(refused ? "find.noAccess" : "find.locating")}
          action={
            refused ? { label: t("live:banner.allow"), onPress: mendLocationAccess } : undefined
          }
        />
      )}
      <Column align="center">{dog.status && <DogBadges status={dog.status} />}</Column>
    </MapAndDetails>
  );
}

/** With a compass the arrow points at the dog. Without one, north is up as on the map. */
function Pointer({ from, to }: { from: Placed; to: Placed }): ReactElement {
  const { t } = useTranslation("dogs");
  const styles = useStyles();
  const heading = useCompass();
  const [metres, bearing] = [distanceM(from, to), bearingDeg(from, to)];
  // Within the two fixes' error, any arrow would be a guess.
  const isHere = metres <= from.accuracyM + to.accuracyM;
  const direction = `${directionText(bearing)} · ${Math.round(bearing) % 360}°`;
  const turn = {
    transform: [{ rotate: `${isHere ? 0 : bearing - (heading?.bearingDeg ?? 0)}deg` }],
  };
  return (
    <Column align="center" gap="xs">
      <View aria-hidden testID="find-arrow" style={[styles.dial, turn]}>
        <Icon name={isHere ? "paw" : "arrow-up"} size={isHere ? 72 : 104} color="green" />
      </View>
      <Text variant="display" testID="find-distance">
        {distanceText(metres)}
      </Text>
      <Text variant="strong" color="secondary" center testID="find-direction">
        {isHere ? t("find.here") : direction}
      </Text>
      {!isHere && (
        <Text variant="small" color="faint" center>
          {t(heading ? "find.holdFlat" : "find.northUp")}
        </Text>
      )}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  dial: {
    width: 148,
    height: 148,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.greenSoft,
  },
}));
