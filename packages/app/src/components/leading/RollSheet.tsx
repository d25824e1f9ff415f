import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { partText } from "../../services/hunts/wording";
import { type RollLine, useRoll } from "../../services/leading/use-roll";
import { standOf } from "../../services/live/shot-scene";
import { useConnection } from "../../stores/connection";
import { closeLeadingSheet, openLeadingSheet } from "../../stores/leading-sheet";
import { useUser } from "../../stores/session";
import type { LiveProps } from "../live/extension";
import { Avatar } from "../ui/Avatar";
import { Banner } from "../ui/Banner";
import { RowGroup } from "../ui/Card";
import { Row } from "../ui/Row";
import { Section } from "../ui/Section";
import { Sheet } from "../ui/Sheet";
import { RollCounts, StatusBadge, StatusChoice } from "./RollStatus";

/** The leader, or an admin, who can take over when the leader's phone is dead. */
export function useOrganises({ hunt, ground }: LiveProps): boolean {
  return useUser().id === hunt.leaderId || ground.role === "admin";
}

export function RollSheet(live: LiveProps): ReactElement {
  const { t } = useTranslation("leading");
  const { id: userId } = useUser();
  const organises = useOrganises(live);
  const offline = useConnection(({ state }) => state === "offline");
  const roll = useRoll(live.hunt);
  const own = roll.find(({ hunter }) => hunter.userId === userId);
  const manage = (userId: string): void =>
    openLeadingSheet({ name: "hunter", userId, fromRoll: true });
  return (
    <Sheet title={t("roll.title")} onClose={closeLeadingSheet} testID="roll-sheet">
      {own && (
        <Section title={t("roll.yours")}>
          <StatusChoice line={own} />
        </Section>
      )}
      <Section title={t("roll.party")}>
        {offline && <Banner tone="amber" message={t("alarms.offline")} />}
        <RollCounts roll={roll} />
        <RollRows {...live} roll={roll} onPress={organises ? manage : undefined} />
      </Section>
    </Sheet>
  );
}

interface RollRowsProps extends LiveProps {
  roll: RollLine[];
  onPress?: (userId: string) => void;
}

export function RollRows({ hunt, ground, roll, onPress }: RollRowsProps): ReactElement {
  return (
    <RowGroup>
      {roll.map((line) => {
        const { userId, displayName, guest } = line.hunter;
        const stand = standOf(hunt, ground, userId)?.name;
        return (
          <Row
            key={userId}
            testID={`roll-${userId}`}
            leading={<Avatar name={displayName} />}
            title={displayName}
            subtitle={partText({ leads: userId === hunt.leaderId, guest, stand })}
            onPress={onPress && (() => onPress(userId))}
          >
            <StatusBadge line={line} />
          </Row>
        );
      })}
    </RowGroup>
  );
}
