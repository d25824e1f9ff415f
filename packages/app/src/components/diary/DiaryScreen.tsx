import { getDiaryIndex } from "@hgm/shared/api/diary";
import type { DiaryIndex } from "@hgm/shared/schemas/diary";
import { getCalendars } from "expo-localization";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useApi } from "../../services/queries";
import { EmptyState } from "../ui/EmptyState";
import { Column } from "../ui/Layout";
import { Loaded } from "../ui/Loaded";
import { Screen } from "../ui/Screen";
import { Segments } from "../ui/Segments";
import { type DiaryChoice, DiaryFilters, useFilterNames } from "./DiaryFilters";
import { HuntList } from "./HuntList";
import { TotalsView } from "./TotalsView";

const VIEWS = [
  { value: "hunts", icon: "book-outline" },
  { value: "totals", icon: "stats-chart-outline" },
] as const;

export function DiaryScreen(): ReactElement {
  const { t } = useTranslation(["diary", "common"]);
  const [timeZone] = useState(() => getCalendars()[0].timeZone ?? undefined);
  const index = useApi(getDiaryIndex, { query: { scope: "team", timeZone } }, { offline: true });
  return (
    <Screen title={t("common:tabs.diary")} back={false} fill testID="diary">
      <Loaded query={index}>
        {(found) =>
          found.seasons.length > 0 ? (
            <Diary index={found} timeZone={timeZone} />
          ) : (
            <EmptyState
              icon="book-outline"
              title={t("empty.title")}
              message={t("empty.message")}
              action={{ label: t("empty.action"), onPress: () => router.push("/hunts/new") }}
              testID="diary-empty"
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function Diary({ index, timeZone }: { index: DiaryIndex; timeZone?: string }): ReactElement {
  const { t } = useTranslation("diary");
  const [view, setView] = useState<"hunts" | "totals">("hunts");
  const [chosen, setChosen] = useState<Partial<DiaryChoice>>({});
  // Until a season is chosen the newest is shown, also when a hunt opens a new one.
  const choice: DiaryChoice = { scope: "team", season: index.seasons[0], ...chosen };
  const names = useFilterNames(index);
  const query = { ...choice, timeZone };

  const header = (
    <Column gap="md">
      <Segments
        label={t("view.label")}
        options={VIEWS.map((option) => ({ ...option, label: t(`view.${option.value}`) }))}
        value={view}
        onChange={setView}
        testID="diary-view"
      />
      <DiaryFilters
        index={index}
        choice={choice}
        onChange={(change) => setChosen({ ...chosen, ...change })}
      />
    </Column>
  );
  return view === "hunts" ? (
    <HuntList query={query} header={header} seasonName={names.season} />
  ) : (
    <TotalsView
      query={query}
      header={header}
      season={names.season(choice.season)}
      ground={names.groundId(choice.groundId)}
    />
  );
}
