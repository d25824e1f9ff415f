import { exportDogTrack, getDogTrack } from "@hgm/shared/api/dogs";
import { GPX_MEDIA_TYPE } from "@hgm/shared/schemas/gpx";
import { useMutation } from "@tanstack/react-query";
import dayjs from "dayjs";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatDay, formatDuration } from "../../i18n/format";
import { api } from "../../services/api";
import { useDog } from "../../services/dogs/use-dog";
import { saveFile } from "../../services/files/save-file";
import { distanceText } from "../../services/live/wording";
import { useApi } from "../../services/queries";
import { Button } from "../ui/Button";
import { Inline } from "../ui/Layout";
import { ErrorBanner, Loaded } from "../ui/Loaded";
import { Screen } from "../ui/Screen";
import { Section } from "../ui/Section";
import { StatTile } from "../ui/StatTile";
import { Text } from "../ui/Text";
import { BarkChart } from "./BarkChart";
import { DogMap } from "./DogMap";
import { MapAndDetails } from "./MapAndDetails";

/** One day's track. The route holds its midnights in epoch milliseconds; without them it is today. */
export function DogDayScreen(): ReactElement {
  const { t } = useTranslation(["dogs", "live"]);
  const { id, data: dog } = useDog();
  const route = useLocalSearchParams<{ from?: string; to?: string }>();
  const from = Number(route.from) ? dayjs(Number(route.from)) : dayjs().startOf("day");
  const to = Number(route.to) ? dayjs(Number(route.to)) : from.add(1, "day");
  const args = { params: { id }, query: { from: from.toISOString(), to: to.toISOString() } };
  const query = useApi(getDogTrack, args);
  const save = useMutation({
    mutationFn: async () =>
      saveFile(
        `${dog?.name ?? id} ${from.format("YYYY-MM-DD")}.gpx`,
        GPX_MEDIA_TYPE,
        await api.call(exportDogTrack, args),
      ),
  });

  return (
    <Screen
      fill
      title={formatDay(args.query.from)}
      subtitle={dog?.name}
      back={`/dogs/${id}`}
      testID="dog-day-screen"
    >
      <Loaded query={query}>
        {(track) => (
          <MapAndDetails
            map={dog && track.points.length > 0 ? <DogMap dog={dog} track={track.points} /> : null}
          >
            <Inline wrap gap="sm" align="stretch">
              <StatTile
                testID="day-distance"
                value={distanceText(track.distanceM)}
                label={t("day.distance")}
              />
              <StatTile
                value={formatDuration(track.movingS * 1000)}
                label={t("live:dogState.moving")}
              />
              {track.barks !== null && (
                <StatTile
                  testID="day-barking"
                  value={formatDuration(track.barkingS * 1000)}
                  label={t("live:dogState.barking")}
                />
              )}
            </Inline>
            <Section title={t("status.barks")}>
              {track.barks && track.firstAt && track.lastAt ? (
                <BarkChart track={track} from={track.firstAt} to={track.lastAt} />
              ) : (
                <Text color="secondary">
                  {t(track.barks === null ? "status.noSensor" : "day.silent")}
                </Text>
              )}
            </Section>
            <ErrorBanner error={save.error} />
            <Button
              variant="secondary"
              icon="download-outline"
              label={t("day.export")}
              busy={save.isPending}
              onPress={() => save.mutate()}
            />
          </MapAndDetails>
        )}
      </Loaded>
    </Screen>
  );
}
