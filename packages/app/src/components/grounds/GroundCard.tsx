import { formatHectares } from "@hgm/shared/geo/measure";
import type { GroundSummary } from "@hgm/shared/schemas/ground";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { currentLocale, formatDateTime } from "../../i18n/format";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Column, Divider, Inline } from "../ui/Layout";
import { Text } from "../ui/Text";
import { GroundSketch } from "./GroundSketch";

export function GroundCard({ ground }: { ground: GroundSummary }): ReactElement {
  const { t } = useTranslation("grounds");
  const { id, name, role, hectares, memberCount, nextHunt } = ground;
  const live = nextHunt?.status === "live";
  const ink = live ? "green" : nextHunt ? "secondary" : "faint";
  return (
    <Card testID="ground-card" onPress={() => router.push(`/grounds/${id}`)}>
      <Inline gap="md">
        <GroundSketch ground={ground} width={72} height={72} />
        <Column gap="xs" grow align="flex-start">
          <Text variant="heading">{name}</Text>
          <Text variant="small" color="faint">
            {formatHectares(hectares, currentLocale())} · {t("memberCount", { count: memberCount })}
          </Text>
          <Badge label={t(`roles.${role}`)} tone={role === "admin" ? "green" : "neutral"} />
        </Column>
        <Icon name="chevron-forward" size={18} color="faint" />
      </Inline>
      <Divider />
      <Inline>
        <Icon name={live ? "radio-outline" : "calendar-outline"} size={18} color={ink} />
        <Text variant="small" color={ink} style={{ flex: 1 }}>
          {nextHunt
            ? t(live ? "liveHunt" : "nextHunt", {
                title: nextHunt.title,
                time: formatDateTime(nextHunt.startAt),
              })
            : t("noHunt")}
        </Text>
      </Inline>
    </Card>
  );
}
