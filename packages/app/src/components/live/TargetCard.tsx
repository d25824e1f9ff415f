import { isStale } from "@hgm/shared/rules/fix-age";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { placeOf } from "../../services/live/painters";
import { closeCard, guideTo, PARTY_LAYER, type Target } from "../../stores/live-view";
import { useParty } from "../../stores/party";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { CardHeader } from "../ui/CardHeader";
import { Inline } from "../ui/Layout";
import { Distance } from "./Distance";
import { FixLine } from "./PartyRow";
import { EXTENSIONS, Slot } from "./Slot";
import { SubjectDisc } from "./SubjectDisc";
import type { PartyProps } from "./subjects";

export function TargetCard({ target, ...props }: PartyProps & { target: Target }): ReactElement {
  const { hunt, ground, subjects } = props;
  const { t } = useTranslation("live");
  const titles = EXTENSIONS.map((extension) => extension.useCardTitle?.({ hunt, ground, target }));
  const name = titles.find(Boolean) ?? target.name;
  const subject = target.layerId === PARTY_LAYER ? subjects.get(target.id) : undefined;
  const fresh = useParty(({ fixes, now }) => !isStale(fixes[target.id]?.at ?? 0, now));
  const place = [...ground.pins, ...ground.areas].find(({ id }) => id === target.id);
  const silent = hunt.participants.some((one) => one.userId === target.id && !one.sharing);

  return (
    <Card floating testID="target-card">
      <CardHeader
        title={name}
        subtitle={place && [t(`card.${place.kind}`), place.note].filter(Boolean).join(" · ")}
        leading={subject && <SubjectDisc subject={subject} fresh={fresh} />}
        onClose={closeCard}
      >
        {target.layerId === PARTY_LAYER && <FixLine subjectId={target.id} silent={silent} />}
      </CardHeader>
      <Inline wrap justify="space-between">
        <Distance to={target} />
        <Button
          large
          variant="secondary"
          icon="navigate-outline"
          label={t("card.guide")}
          testID="guide"
          onPress={() => guideTo({ ...target, name, point: placeOf(target, useParty.getState()) })}
        />
      </Inline>
      <Slot name="CardDetail" props={{ hunt, ground, target }} />
    </Card>
  );
}
