import { listDiary } from "@hgm/shared/api/diary";
import type { DiaryItem } from "@hgm/shared/schemas/diary";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { formatDuration, formatMoment } from "../../i18n/format";
import { prefetchEntry } from "../../services/diary/queries";
import { useApiPages } from "../../services/queries";
import { animalsText } from "../../services/reports/wording";
import { makeStyles } from "../../theme/theme";
import { radius, space, target } from "../../theme/tokens";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { Icon } from "../ui/Icon";
import { Column, Inline } from "../ui/Layout";
import { Loaded, LoadingState } from "../ui/Loaded";
import { page } from "../ui/Screen";
import { Text } from "../ui/Text";
import type { DiaryQuery } from "./DiaryFilters";

const PAGE_SIZE = 30;

function Bag({ hunt }: { hunt: DiaryItem }): ReactElement {
  const { t } = useTranslation("diary");
  return (
    <Inline wrap gap="xs">
      {hunt.totals
        .filter(({ killed }) => killed > 0)
        .map(({ species, killed }) => (
          <Badge
            key={species}
            tone="green"
            icon="locate-outline"
            label={animalsText({ species, count: killed })}
          />
        ))}
      <Badge label={t("events", { count: hunt.eventCount })} />
    </Inline>
  );
}

function HuntCard({ hunt }: { hunt: DiaryItem }): ReactElement {
  const { t } = useTranslation("diary");
  const styles = useStyles();
  const duration = formatDuration(Date.parse(hunt.endedAt) - Date.parse(hunt.startedAt));

  function open(): void {
    prefetchEntry(hunt.id);
    router.push(`/diary/${hunt.id}`);
  }
  return (
    <Card testID="diary-hunt" onPress={open}>
      <Inline gap="md">
        <View style={styles.date}>
          <Text variant="title">{new Date(hunt.startedAt).getDate()}</Text>
          <Text variant="label" color="faint">
            {formatMoment(hunt.startedAt, { month: "short" })}
          </Text>
        </View>
        <Column gap="xs" grow>
          <Text variant="heading">{hunt.title}</Text>
          <Text variant="small" color="faint">
            {`${hunt.groundName}\n${duration} · ${t("hunters", { count: hunt.hunters })}`}
          </Text>
          <Bag hunt={hunt} />
        </Column>
        <Icon name="chevron-forward" size={18} color="faint" />
      </Inline>
    </Card>
  );
}

interface HuntListProps {
  query: DiaryQuery;
  header: ReactElement;
  seasonName: (season: number) => string;
}

export function HuntList({ query, header, seasonName }: HuntListProps): ReactElement {
  const { t } = useTranslation("diary");
  const hunts = useApiPages(
    listDiary,
    { query: { ...query, limit: PAGE_SIZE } },
    { offline: true },
  );
  const opensSeason = (index: number): boolean =>
    !query.season && hunts.data?.[index]?.season !== hunts.data?.[index - 1]?.season;
  return (
    <FlatList
      data={hunts.data}
      keyExtractor={({ id }) => id}
      contentContainerStyle={[page.column, { gap: space.md }]}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Loaded query={hunts}>
          {() => (
            <EmptyState
              icon="funnel-outline"
              title={t("noMatch.title")}
              message={t("noMatch.message")}
              testID="diary-no-match"
            />
          )}
        </Loaded>
      }
      ListFooterComponent={hunts.loadingMore ? <LoadingState /> : null}
      onEndReached={hunts.loadMore}
      renderItem={({ item, index }) => (
        <Column gap="sm">
          {opensSeason(index) && (
            <Text variant="label" color="faint" role="heading" aria-level={2}>
              {seasonName(item.season)}
            </Text>
          )}
          <HuntCard hunt={item} />
        </Column>
      )}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  date: {
    minWidth: target.glove,
    alignSelf: "flex-start",
    alignItems: "center",
    padding: space.sm,
    borderRadius: radius.button,
    backgroundColor: colors.muted,
  },
}));
