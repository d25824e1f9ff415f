import { isInParty, isOpen } from "@hgm/shared/rules/hunt-state";
import type { Hunt, Participant } from "@hgm/shared/schemas/hunt";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatSpan } from "../../i18n/format";
import { spanOf } from "../../services/hunts/times";
import { useUser } from "../../stores/session";
import { Badge } from "../ui/Badge";
import { RowGroup } from "../ui/Card";
import { Inline } from "../ui/Layout";
import { Row } from "../ui/Row";

const RSVP_TONES = { yes: "green", pending: "amber", no: "neutral" } as const;

export function AnswerBadge({ rsvp }: Pick<Participant, "rsvp">): ReactElement {
  const { t } = useTranslation("hunts");
  return <Badge label={t(`rsvp.${rsvp}`)} tone={RSVP_TONES[rsvp]} />;
}

export function HuntStatusBadge({ status }: Pick<Hunt, "status">): ReactElement {
  const { t } = useTranslation("hunts");
  const live = status === "live";
  return (
    <Badge
      testID="hunt-status"
      label={t(`status.${status}`)}
      tone={live ? "green" : "neutral"}
      icon={live ? "radio-outline" : undefined}
    />
  );
}

/** Hunts as rows. A live one opens its map for those in the party, and any other its plan. */
export function HuntRows({
  hunts,
  withGround,
}: {
  hunts: Hunt[];
  withGround?: boolean;
}): ReactElement {
  const { id } = useUser();
  return (
    <RowGroup>
      {hunts.map((hunt) => {
        const me = hunt.participants.find(({ userId }) => userId === id);
        const page = hunt.status === "live" && isInParty(me) ? "/live" : "";
        const when = formatSpan(...spanOf(hunt));
        return (
          <Row
            key={hunt.id}
            testID="hunt-row"
            title={hunt.title}
            subtitle={withGround ? `${when} · ${hunt.groundName}` : when}
            onPress={() => router.push(`/hunts/${hunt.id}${page}`)}
          >
            <Inline wrap gap="xs">
              <HuntStatusBadge status={hunt.status} />
              {me && isOpen(hunt.status) && <AnswerBadge rsvp={me.rsvp} />}
            </Inline>
          </Row>
        );
      })}
    </RowGroup>
  );
}
