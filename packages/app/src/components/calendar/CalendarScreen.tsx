import { listMyDocuments } from "@hgm/shared/api/documents";
import { listHunts } from "@hgm/shared/api/hunts";
import { expiryState } from "@hgm/shared/rules/documents";
import dayjs from "dayjs";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { formatDay } from "../../i18n/format";
import { useApiList } from "../../services/queries";
import { HuntRows } from "../hunts/HuntRows";
import { Badge } from "../ui/Badge";
import { Button } from "../ui/Button";
import { RowGroup } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { Loaded } from "../ui/Loaded";
import { Row } from "../ui/Row";
import { Screen } from "../ui/Screen";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { dayOf, daysOf, huntsByDay, monthAround } from "./days";
import { MonthView } from "./MonthView";

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation(["hunts", "common"]);
  const today = dayOf(Date.now());
  const [selected, setSelected] = useState(today);
  const query = useApiList(listHunts, { query: monthAround(selected) });
  const { data: documents = [] } = useApiList(listMyDocuments, {}, { offline: true });

  const hunts = (query.data ?? []).filter(({ status }) => status !== "cancelled");
  const byDay = huntsByDay(hunts, selected);
  const expiringOn = (day: string): typeof documents =>
    documents.filter(({ expiresAt }) => expiresAt === day);
  const ofDay = byDay.get(selected) ?? [];
  const later = hunts.filter((hunt) => daysOf(hunt).from > selected);
  const expiring = documents.filter(({ expiresAt }) => dayjs(expiresAt).isSame(selected, "month"));

  return (
    <Screen
      title={t("common:tabs.calendar")}
      back={false}
      testID="calendar"
      actions={
        <IconButton
          icon="today-outline"
          label={t("calendar.today")}
          onPress={() => setSelected(today)}
        />
      }
    >
      <MonthView
        selected={selected}
        onSelect={setSelected}
        marksOn={(day) => ({
          hunts: byDay.get(day)?.length ?? 0,
          documents: expiringOn(day).length,
        })}
      />
      <Loaded query={query}>
        {() => (
          <>
            <Section title={formatDay(selected)} testID="day-agenda">
              {ofDay.length > 0 ? (
                <HuntRows hunts={ofDay} withGround />
              ) : (
                <Text color="faint">{t("calendar.free")}</Text>
              )}
              <Button
                icon="add"
                label={t("plan")}
                testID="plan-on-day"
                onPress={() => router.push(`/hunts/new?day=${selected}`)}
              />
            </Section>
            {later.length > 0 && (
              <Section title={t("calendar.later")}>
                <HuntRows hunts={later} withGround />
              </Section>
            )}
          </>
        )}
      </Loaded>
      {expiring.length > 0 && (
        <Section title={t("calendar.expiries")}>
          <RowGroup>
            {expiring.map(({ id, title, groundId, groundName, expiresAt }) => (
              <Row
                key={id}
                testID="expiry-row"
                icon="document-text-outline"
                title={title}
                subtitle={`${formatDay(expiresAt)} · ${groundName}`}
                status={
                  expiryState(expiresAt, today) === "expired" && (
                    <Badge tone="red" label={t("calendar.expired")} />
                  )
                }
                onPress={() => router.push(`/grounds/${groundId}/documents`)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
