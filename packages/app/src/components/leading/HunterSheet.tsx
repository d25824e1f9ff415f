import { handOverLead, placeParticipant, removeParticipant } from "@hgm/shared/api/hunts";
import { partyOf } from "@hgm/shared/rules/hunt-state";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useRoll } from "../../services/leading/use-roll";
import { standOf } from "../../services/live/shot-scene";
import { useApiMutation } from "../../services/queries";
import { takeHunt } from "../../stores/live-hunts";
import { useUser } from "../../stores/session";
import { SharedStands } from "../hunts/SharedStands";
import { StandSheet } from "../hunts/StandSheet";
import { useStands } from "../hunts/use-stands";
import type { LiveProps } from "../live/extension";
import { RowGroup } from "../ui/Card";
import { confirm } from "../ui/confirm";
import { ErrorBanner } from "../ui/Loaded";
import { Row } from "../ui/Row";
import { Sheet } from "../ui/Sheet";
import { StatusBadge, StatusChoice } from "./RollStatus";

interface HunterSheetProps extends LiveProps {
  userId: string;
  onClose: () => void;
}

/** What the leader, or an admin, can do about one hunter. */
export function HunterSheet({
  hunt,
  ground,
  userId,
  onClose,
}: HunterSheetProps): ReactElement | null {
  const { t } = useTranslation("leading");
  const { id: myId } = useUser();
  const [line] = useRoll(hunt, userId);
  const stands = useStands(ground.id);
  const [choosing, setChoosing] = useState(false);
  const move = useApiMutation(placeParticipant, { onSuccess: takeHunt });
  const leave = {
    onSuccess(changed: Hunt): void {
      takeHunt(changed);
      onClose();
    },
  };
  const handOver = useApiMutation(handOverLead, leave);
  const remove = useApiMutation(removeParticipant, leave);
  if (!line) return null;

  const { hunter } = line;
  const { displayName: name } = hunter;
  const params = { id: hunt.id, userId };
  const iLead = hunt.leaderId === myId;
  const isLeader = hunt.leaderId === userId;
  const party = partyOf(hunt);

  async function askToHandOver(): Promise<void> {
    const question = {
      title: t("hunter.handOverAsk", { name }),
      message: t("hunter.handOverMessage"),
      confirmLabel: t("hunter.handOver"),
    };
    if (await confirm(question)) handOver.mutate({ params, body: { userId } });
  }

  async function askToRemove(): Promise<void> {
    const question = {
      title: t("hunter.removeAsk", { name }),
      message: t("hunter.removeMessage"),
      confirmLabel: t("hunter.remove"),
      danger: true,
    };
    if (await confirm(question)) remove.mutate({ params });
  }

  return (
    <Sheet title={name} onClose={onClose} testID="hunter-sheet">
      {iLead ? <StatusChoice line={line} /> : <StatusBadge line={line} />}
      <ErrorBanner error={move.error ?? handOver.error ?? remove.error} />
      <SharedStands party={party.filter((one) => one.standId === hunter.standId)} stands={stands} />
      {(iLead || !isLeader) && (
        <RowGroup>
          {iLead && (
            <Row
              icon="swap-horizontal-outline"
              title={t("hunter.move")}
              subtitle={standOf(hunt, ground, userId)?.name ?? t("hunter.noStand")}
              testID="move-hunter"
              disabled={move.isPending}
              onPress={() => setChoosing(true)}
            />
          )}
          {!isLeader && !hunter.guest && (
            <Row
              icon="flag-outline"
              title={t("hunter.handOver")}
              testID="hand-over"
              onPress={askToHandOver}
            />
          )}
          {!isLeader && userId !== myId && (
            <Row
              icon="person-remove-outline"
              title={t("hunter.remove")}
              testID="remove-hunter"
              onPress={askToRemove}
            />
          )}
        </RowGroup>
      )}
      {choosing && (
        <StandSheet
          {...{ hunter, party, stands }}
          onClose={() => setChoosing(false)}
          onChoose={(standId) => {
            setChoosing(false);
            move.mutate({ params, body: { standId } });
          }}
        />
      )}
    </Sheet>
  );
}
