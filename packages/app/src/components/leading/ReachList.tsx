import type { Hunt } from "@hgm/shared/schemas/hunt";
import type { Alarm } from "@hgm/shared/schemas/leading";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Row";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { byReach } from "./alarm-lines";

/** Those who need a shout or a radio call come first. */
const GROUPS = [
  { reach: "unreached", icon: "close-circle", color: "red" },
  { reach: "reached", icon: "phone-portrait-outline", color: "amber" },
  { reach: "acknowledged", icon: "checkmark-circle", color: "green" },
] as const;

export function ReachList({ hunt, alarms }: { hunt: Hunt; alarms: Alarm[] }): ReactElement {
  const { t } = useTranslation("leading");
  const party = byReach(hunt, alarms);
  return (
    <>
      {GROUPS.filter(({ reach }) => party[reach].length > 0).map(({ reach, icon, color }) => (
        <Section
          key={reach}
          title={`${t(`reach.${reach}`)} · ${party[reach].length}`}
          testID={reach}
        >
          <RowGroup>
            {party[reach].map(({ userId, displayName, sharing }) => (
              <Row
                key={userId}
                title={displayName}
                subtitle={reach === "unreached" && !sharing ? t("reach.notSharing") : undefined}
                leading={<Icon name={icon} size={24} color={color} />}
              />
            ))}
          </RowGroup>
          {reach === "unreached" && (
            <Text variant="small" color="faint">
              {t("reach.advice")}
            </Text>
          )}
        </Section>
      ))}
    </>
  );
}
