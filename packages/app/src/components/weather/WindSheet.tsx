import { isStale } from "@hgm/shared/rules/fix-age";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { serverNow } from "../../services/clock";
import { newId } from "../../services/new-id";
import { windKind } from "../../services/outbox/kinds/live";
import { enqueue } from "../../services/outbox/outbox";
import { closeSheet } from "../../stores/live-view";
import { useOwnPosition } from "../../stores/own-position";
import { Button } from "../ui/Button";
import { RowGroup } from "../ui/Card";
import { ErrorBanner } from "../ui/Loaded";
import { Row } from "../ui/Row";
import { Section } from "../ui/Section";
import { Segments } from "../ui/Segments";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { ForecastCredit } from "./ForecastCredit";
import { useHuntWeather, useWind } from "./use-hunt-weather";
import { sourceText, speedText, windText } from "./wind-text";
import { WindArrow } from "./WindArrow";
import { type WindOrigin, WindRose } from "./WindRose";

/** The middles of Beaufort 1, 2, 3 and 5, which can be told apart by eye, in m/s. */
const STRENGTHS = [1, 3, 5, 9] as const;

function report(huntId: string, origin: WindOrigin, speedMs: number): Promise<unknown> {
  const { fix } = useOwnPosition.getState();
  const now = serverNow();
  return enqueue(windKind, {
    huntId,
    id: newId(),
    ts: new Date(now).toISOString(),
    ...(origin === "calm" ? { fromDeg: 0, speedMs: 0 } : { fromDeg: origin, speedMs }),
    ...(fix && !isStale(fix.at, now) && { lat: fix.lat, lon: fix.lon }),
  });
}

export function WindSheet({ huntId }: { huntId: string }): ReactElement {
  const { t } = useTranslation("weather");
  const weather = useHuntWeather(huntId);
  const wind = useWind(weather);
  const [origin, setOrigin] = useState<WindOrigin>();
  const [speedMs, setSpeedMs] = useState<(typeof STRENGTHS)[number]>(3);
  const send = useMutation({
    mutationFn: (from: WindOrigin) => report(huntId, from, speedMs),
    onSuccess: closeSheet,
  });

  function openWeather(): void {
    closeSheet();
    router.push(`/hunts/${huntId}/weather`);
  }

  return (
    <Sheet title={t("wind.title")} onClose={closeSheet} testID="wind-sheet">
      <RowGroup>
        <Row
          testID="open-weather"
          leading={<WindArrow wind={wind} />}
          title={windText(wind)}
          subtitle={wind ? sourceText(wind, serverNow()) : t("link")}
          onPress={openWeather}
        />
      </RowGroup>
      <Section title={t("report.direction")}>
        <WindRose value={origin} onChange={setOrigin} />
      </Section>
      {origin !== "calm" && (
        <Section title={t("report.strength")}>
          <Segments
            testID="wind-speed"
            label={t("report.strength")}
            options={STRENGTHS.map((value) => ({ value, label: speedText(value) }))}
            value={speedMs}
            onChange={setSpeedMs}
          />
          <Text variant="small" color="faint" center>
            {t(`report.strengths.${speedMs}`)}
          </Text>
        </Section>
      )}
      <ErrorBanner error={send.error} />
      <Button
        large
        label={t("report.send")}
        testID="wind-send"
        disabled={origin === undefined}
        busy={send.isPending}
        onPress={() => origin !== undefined && send.mutate(origin)}
      />
      {weather.forecast && <ForecastCredit />}
    </Sheet>
  );
}
