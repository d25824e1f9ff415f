import { bearingDeg, distanceM } from "@hgm/shared/geo/measure";
import { isStale } from "@hgm/shared/rules/fix-age";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";
import { partText } from "../../services/hunts/wording";
import type { Subject } from "../../services/live/painters";
import { standOf } from "../../services/live/shot-scene";
import { directionText, distanceText, fixText } from "../../services/live/wording";
import { PARTY_LAYER, showTarget } from "../../stores/live-view";
import { useParty } from "../../stores/party";
import { Icon } from "../ui/Icon";
import { Inline } from "../ui/Layout";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { BearingArrow } from "./BearingArrow";
import type { LiveProps } from "./extension";
import { Slot } from "./Slot";
import { SubjectDisc } from "./SubjectDisc";
import { useLiveValue } from "./use-live-value";

const LOW_BATTERY_PCT = 20;

interface PartyRowProps extends LiveProps {
  subject: Subject;
  isUser: boolean;
}

/** Only the small parts that show a fix listen to fixes, so a long list stays cheap. */
export const PartyRow = memo(function PartyRow(props: PartyRowProps): ReactElement {
  const { hunt, ground, subject, isUser } = props;
  const { id, name } = subject;
  const { t } = useTranslation("live");
  const { placed, fresh } = useParty(
    useShallow(({ fixes: { [id]: fix }, now }) => ({
      placed: fix !== undefined,
      fresh: fix !== undefined && !isStale(fix.at, now),
    })),
  );
  const silent = hunt.participants.some((one) => one.userId === id && !one.sharing);
  const stand = standOf(hunt, ground, id)?.name;

  function show(): void {
    const point = useParty.getState().fixes[id];
    if (point) showTarget({ layerId: PARTY_LAYER, id, name, point });
  }

  return (
    <Row
      testID={`party-row-${id}`}
      title={isUser ? t("party.you", { name }) : name}
      subtitle={partText({ leads: id === hunt.leaderId, stand })}
      leading={<SubjectDisc subject={subject} fresh={fresh} />}
      status={isUser ? undefined : <Way subjectId={id} />}
      onPress={placed ? show : undefined}
    >
      <FixLine subjectId={id} silent={silent} />
      <Slot name="PartyRowDetail" props={{ hunt, ground, subject }} />
    </Row>
  );
});

/** A fix's age and battery, or why there is none. */
export function FixLine(props: { subjectId: string; silent: boolean }): ReactElement {
  const { t } = useTranslation("live");
  const { age, doubtful, percent } = useParty(
    useShallow(({ fixes: { [props.subjectId]: fix }, now }) => ({
      age: fix && fixText(fix, now),
      doubtful: !fix || isStale(fix.at, now),
      percent: fix?.batteryPct,
    })),
  );
  const words = [age, props.silent && t("fix.notSharing")].filter(Boolean).join(" · ");
  const charge = percent !== undefined && percent <= LOW_BATTERY_PCT ? "amber" : "faint";
  return (
    <Inline wrap>
      <Text variant="small" color={doubtful || props.silent ? "amber" : "faint"} testID="fix-age">
        {words || t("fix.none")}
      </Text>
      {percent !== undefined && (
        <Inline gap="hair" accessible role="img" aria-label={t("party.battery", { percent })}>
          <Icon
            name={charge === "amber" ? "battery-dead" : "battery-half"}
            size={16}
            color={charge}
          />
          <Text variant="small" color={charge}>
            {percent} %
          </Text>
        </Inline>
      )}
    </Inline>
  );
}

/** The direction is one of eight, so that most fixes redraw the figure alone. */
function Way({ subjectId }: { subjectId: string }): ReactElement | null {
  const degrees = useLiveValue((own, { fixes: { [subjectId]: fix } }) =>
    own && fix ? Math.round(bearingDeg(own, fix) / 45) * 45 : null,
  );
  if (degrees === null) return null;
  return (
    <Inline gap="xs">
      <BearingArrow degrees={degrees} size={16} />
      <Text variant="strong" testID="way" maxFontSizeMultiplier={1.3}>
        <Metres subjectId={subjectId} /> {directionText(degrees)}
      </Text>
    </Inline>
  );
}

function Metres({ subjectId }: { subjectId: string }): string | null {
  const metres = useLiveValue((own, { fixes: { [subjectId]: fix } }) =>
    own && fix ? Math.round(distanceM(own, fix)) : null,
  );
  return metres === null ? null : distanceText(metres);
}
