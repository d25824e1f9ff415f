import { distanceM } from "@hgm/shared/geo/measure";
import { router } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { sayStatus } from "../../services/leading/calls";
import { useRoll } from "../../services/leading/use-roll";
import type { Subject } from "../../services/live/painters";
import { AT_STAND_M, standOf } from "../../services/live/shot-scene";
import { closeLeadingSheet, openLeadingSheet, useLeadingSheet } from "../../stores/leading-sheet";
import { PARTY_LAYER, type Target } from "../../stores/live-view";
import { useOwnPosition } from "../../stores/own-position";
import { useUser } from "../../stores/session";
import type { ChipProps, LiveProps } from "../live/extension";
import { Invites } from "../members/Invites";
import { Button } from "../ui/Button";
import { RowGroup } from "../ui/Card";
import { Chip } from "../ui/Chip";
import { Divider } from "../ui/Layout";
import { RoundButton } from "../ui/RoundButton";
import { Row } from "../ui/Row";
import { Sheet } from "../ui/Sheet";
import { AlarmSheet } from "./AlarmSheet";
import { HunterSheet } from "./HunterSheet";
import { RollSheet, useOrganises } from "./RollSheet";
import { RollCounts, STATUS_LOOKS, StatusBadge } from "./RollStatus";
import { HELP_LAYER } from "./use-help-layer";

const openRoll = (): void => openLeadingSheet({ name: "roll" });

export function AlarmButton(): ReactElement {
  const { t } = useTranslation("leading");
  return (
    <RoundButton
      large
      tone="red"
      icon="hand-left"
      label={t("alarm")}
      testID="alarm"
      onPress={() => openLeadingSheet({ name: "alarm" })}
    />
  );
}

/** The user's own status. On reaching their stand, one tap says so; it is never said for them. */
export function StatusChip({ hunt, ground, compact }: ChipProps): ReactElement | null {
  const { t } = useTranslation(["leading", "common"]);
  const { id: userId } = useUser();
  const [line] = useRoll(hunt, userId);
  const stand = standOf(hunt, ground, userId);
  const there = useOwnPosition(
    ({ fix }) => !!fix && !!stand && distanceM(fix, stand) <= AT_STAND_M,
  );
  if (!line) return null;
  if (there && line.status === "onTheWay" && !line.pending) {
    const arrive = (): void => void sayStatus(line.hunter, "atStand").catch(openRoll);
    return (
      <Chip
        floating
        icon="hand-right-outline"
        label={t("roll.arrived")}
        testID="arrived"
        onPress={arrive}
      />
    );
  }
  const label = t(`status.${line.status}`) + (line.pending ? ` · ${t("common:pending")}` : "");
  return (
    <Chip
      floating
      // That the leader has not heard it yet is always spelled out.
      round={compact && !line.pending}
      icon={STATUS_LOOKS[line.status].icon}
      label={label}
      testID="own-status"
      onPress={openRoll}
    />
  );
}

export function RollHeader({ hunt }: LiveProps): ReactElement {
  const { t } = useTranslation("leading");
  return (
    <RowGroup>
      <Row title={t("roll.title")} testID="open-roll" onPress={openRoll}>
        <RollCounts roll={useRoll(hunt)} />
      </Row>
    </RowGroup>
  );
}

export function PartyStatus({
  hunt,
  subject,
}: LiveProps & { subject: Subject }): ReactElement | null {
  const [line] = useRoll(hunt, subject.id);
  return line ? <StatusBadge line={line} /> : null;
}

export function LeadingMenuRows(live: LiveProps): ReactElement {
  const { t } = useTranslation("leading");
  const organises = useOrganises(live);
  return (
    <>
      <Row icon="checkbox-outline" title={t("roll.title")} testID="menu-roll" onPress={openRoll} />
      {organises && (
        <>
          <Divider />
          <Row
            icon="qr-code-outline"
            title={t("guests")}
            testID="menu-guests"
            onPress={() => openLeadingSheet({ name: "guests" })}
          />
        </>
      )}
    </>
  );
}

export function LeadingCard({
  target,
  ...live
}: LiveProps & { target: Target }): ReactElement | null {
  const { t } = useTranslation("leading");
  const organises = useOrganises(live);
  const [line] = useRoll(live.hunt, target.id);
  if (target.layerId === HELP_LAYER)
    return (
      <Button
        large
        variant="danger"
        label={t("help.name")}
        onPress={() => router.navigate("/alarms")}
      />
    );
  if (target.layerId !== PARTY_LAYER || !line) return null;
  return (
    <>
      <StatusBadge line={line} />
      {organises && (
        <Button
          variant="secondary"
          icon="swap-horizontal-outline"
          label={t("hunter.manage")}
          onPress={() => openLeadingSheet({ name: "hunter", userId: target.id })}
        />
      )}
    </>
  );
}

export function LeadingSheets(live: LiveProps): ReactElement | null {
  const { t } = useTranslation("leading");
  const open = useLeadingSheet((sheet) => sheet.open);
  const { id: huntId, groundId, title } = live.hunt;
  useEffect(() => closeLeadingSheet, []);
  switch (open?.name) {
    case "alarm":
      return <AlarmSheet huntId={huntId} />;
    case "roll":
      return <RollSheet {...live} />;
    case "hunter":
      return (
        <HunterSheet
          {...live}
          userId={open.userId}
          onClose={open.fromRoll ? openRoll : closeLeadingSheet}
        />
      );
    case "guests":
      return (
        <Sheet title={t("guests")} onClose={closeLeadingSheet} testID="guests-sheet">
          <Invites groundId={groundId} huntId={huntId} name={title} />
        </Sheet>
      );
    default:
      return null;
  }
}
