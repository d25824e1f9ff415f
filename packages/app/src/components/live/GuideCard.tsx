import { bearingDeg, distanceM } from "@hgm/shared/geo/measure";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { placeOf } from "../../services/live/painters";
import { PARTY_LAYER, type Target, useLiveView } from "../../stores/live-view";
import { useOwnPosition } from "../../stores/own-position";
import { useParty } from "../../stores/party";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Column, Inline } from "../ui/Layout";
import { Text } from "../ui/Text";
import { BearingArrow } from "./BearingArrow";
import { Distance } from "./Distance";
import { FixLine } from "./PartyRow";
import { useCompass } from "./use-compass";

const ARRIVED_M = 15;

/** The arrow points the way to walk where there is a compass, and as on the map where not. */
export function GuideCard({ goal }: { goal: Target }): ReactElement {
  const { t } = useTranslation("live");
  const own = useOwnPosition((position) => position.fix);
  const place = useParty((party) => placeOf(goal, party));
  const heading = useCompass();
  const arrived = own !== null && distanceM(own, place) <= ARRIVED_M;
  const doubt =
    heading?.quality === "poor" || heading?.quality === "tilted" ? heading.quality : null;

  return (
    <Card floating testID="guide-card">
      <Inline gap="md">
        {own && !arrived ? (
          <BearingArrow
            degrees={bearingDeg(own, place) - (heading?.bearingDeg ?? 0)}
            size={40}
            color={doubt ? "amber" : "text"}
          />
        ) : (
          <Icon name="flag-outline" size={32} />
        )}
        <Column gap="hair" grow>
          <Text variant="strong">{goal.name}</Text>
          {arrived ? <Text variant="title">{t("guide.arrived")}</Text> : <Distance to={goal} />}
          {goal.layerId === PARTY_LAYER && <FixLine subjectId={goal.id} silent={false} />}
          {doubt && (
            <Text variant="small" color="amber">
              {t(`aim.quality.${doubt}`)}
            </Text>
          )}
        </Column>
        <IconButton
          icon="close"
          label={t("guide.stop")}
          onPress={() => useLiveView.setState({ goal: null })}
        />
      </Inline>
    </Card>
  );
}
