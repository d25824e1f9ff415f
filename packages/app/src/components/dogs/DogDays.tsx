import { listDogDays } from "@hgm/shared/api/dogs";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatDay, formatTime } from "../../i18n/format";
import { useApiPages } from "../../services/queries";
import { RowGroup } from "../ui/Card";
import { ErrorBanner } from "../ui/Loaded";
import { Row } from "../ui/Row";
import { Section } from "../ui/Section";
import { ShowMore } from "../ui/ShowMore";

const PAGE = 10;
const REFRESH_MS = 60_000;

export function DogDays({ dogId: id }: { dogId: string }): ReactElement | null {
  const { t } = useTranslation(["dogs", "common"]);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const days = useApiPages(
    listDogDays,
    { params: { id }, query: { timeZone, limit: PAGE } },
    { refetchInterval: REFRESH_MS },
  );
  if (!days.data?.length && !days.error) return null;
  return (
    <Section title={t("day.list")}>
      {days.data ? (
        <RowGroup>
          {days.data.map(({ date, from, to, firstAt, lastAt }) => (
            <Row
              key={date}
              icon="analytics-outline"
              testID="dog-day"
              title={formatDay(firstAt)}
              subtitle={`${formatTime(firstAt)}–${formatTime(lastAt)}`}
              onPress={() =>
                router.push({
                  pathname: "/dogs/[id]/day",
                  params: { id, from: Date.parse(from), to: Date.parse(to) },
                })
              }
            />
          ))}
        </RowGroup>
      ) : (
        <ErrorBanner error={days.error} />
      )}
      <ShowMore pages={days} />
    </Section>
  );
}
