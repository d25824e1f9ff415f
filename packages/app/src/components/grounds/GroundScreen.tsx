import { getGround, listGrounds } from "@hgm/shared/api/grounds";
import { listHunts } from "@hgm/shared/api/hunts";
import { formatHectares } from "@hgm/shared/geo/measure";
import type { Ground } from "@hgm/shared/schemas/ground";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { currentLocale } from "../../i18n/format";
import { useRoom } from "../../services/link/hooks";
import { useApi, useApiList } from "../../services/queries";
import { FeatureLinks, FeatureSections } from "../frame/FeatureParts";
import { HuntRows } from "../hunts/HuntRows";
import { Button } from "../ui/Button";
import { Card, RowGroup } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Column, Inline } from "../ui/Layout";
import { Loaded } from "../ui/Loaded";
import { Row } from "../ui/Row";
import { Screen } from "../ui/Screen";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { GroundSettingsSheet } from "./GroundSettingsSheet";
import { GroundSketch } from "./GroundSketch";

function MapCard({ ground }: { ground: Ground }): ReactElement {
  const { t } = useTranslation("grounds");
  const stands = ground.pins.filter((pin) => pin.kind === "stand").length;
  return (
    <Card testID="open-map" onPress={() => router.push(`/grounds/${ground.id}/map`)}>
      <GroundSketch ground={ground} height={168} />
      <Inline gap="md">
        <Icon name="map-outline" color="green" />
        <Column gap="hair" grow>
          <Text variant="strong">{t(ground.role === "admin" ? "editMap" : "openMap")}</Text>
          <Text variant="small" color="faint">
            {formatHectares(ground.hectares, currentLocale())} ·{" "}
            {t("standCount", { count: stands })}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="faint" />
      </Inline>
    </Card>
  );
}

/** The next step on a ground that has no one but its maker. */
function InviteRow({ ground }: { ground: Ground }): ReactElement | null {
  const { t } = useTranslation("grounds");
  const summary = useApiList(listGrounds).data?.find(({ id }) => id === ground.id);
  if (summary?.memberCount !== 1) return null;
  return (
    <RowGroup>
      <Row
        icon="person-add-outline"
        title={t("alone")}
        subtitle={t("aloneHelp")}
        testID="invite-team"
        onPress={() => router.push(`/grounds/${ground.id}/members`)}
      />
    </RowGroup>
  );
}

function ComingHunts({ ground }: { ground: Ground }): ReactElement {
  const { t } = useTranslation(["grounds", "hunts"]);
  const hunts = useApiList(listHunts, { query: { status: "open" } });
  return (
    <Section title={t("hunts")}>
      <Loaded query={hunts}>
        {(items) => {
          const here = items.filter(({ groundId }) => groundId === ground.id);
          if (here.length > 0) return <HuntRows hunts={here} />;
          return (
            <RowGroup>
              <Row icon="calendar-outline" title={t("noHunt")} subtitle={t("noHuntHelp")} />
            </RowGroup>
          );
        }}
      </Loaded>
      {ground.role !== "guest" && (
        <Button
          icon="add"
          label={t("hunts:plan")}
          testID="plan-hunt"
          onPress={() => router.push(`/hunts/new?groundId=${ground.id}`)}
        />
      )}
    </Section>
  );
}

export function GroundScreen(): ReactElement {
  const { t } = useTranslation("grounds");
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApi(getGround, { params: { id } });
  const [settingsOpen, setSettingsOpen] = useState(false);
  const role = query.data?.role;
  useRoom({ groundId: id });
  return (
    <Screen
      title={query.data?.name ?? t("ground")}
      subtitle={role && t(`roles.${role}`)}
      testID="ground"
      actions={
        role === "admin" && (
          <IconButton
            icon="settings-outline"
            label={t("settings")}
            onPress={() => setSettingsOpen(true)}
          />
        )
      }
    >
      <Loaded query={query}>
        {(ground) => (
          <>
            <MapCard ground={ground} />
            <InviteRow ground={ground} />
            <ComingHunts ground={ground} />
            {ground.role !== "guest" && (
              <>
                <FeatureSections
                  draw={({ GroundSection }) => GroundSection && <GroundSection ground={ground} />}
                />
                <Section title={t("more")}>
                  <FeatureLinks pick={(feature) => feature.groundLinks?.(ground)} />
                  <FeatureSections
                    draw={({ GroundTools }) => GroundTools && <GroundTools ground={ground} />}
                  />
                </Section>
              </>
            )}
            {settingsOpen && (
              <GroundSettingsSheet ground={ground} onClose={() => setSettingsOpen(false)} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
