import { isStale } from "@hgm/shared/rules/fix-age";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { closeCard, guideTo, PARTY_LAYER, type Target } from "../../stores/live-view";
import { useParty } from "../../stores/party";
import { space } from "../../theme/tokens";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { Column, Inline } from "../ui/Layout";
import { Text } from "../ui/Text";
import { Distance } from "./Distance";
import { FixLine } from "./PartyRow";
import { EXTENSIONS, Slot } from "./Slot";
import { SubjectDisc } from "./SubjectDisc";
import type { PartyProps } from "./subjects";

export function TargetCard({ target, ...props }: PartyProps & { target: Target }): ReactElement {
  const { hunt, ground, subjects } = props;
  const { t } = useTranslation(["live", "common"]);
  const titles = EXTENSIONS.map((extension) => extension.useCardTitle?.({ hunt, ground, target }));
  const name = titles.find(Boolean) ?? target.name;
  const subject = target.layerId === PARTY_LAYER ? subjects.get(target.id) : undefined;
  const fresh = useParty(({ fixes, now }) => !isStale(fixes[target.id]?.at ?? 0, now));
  const place = [...ground.pins, ...ground.areas].find(({ id }) => id === target.id);
  const silent = hunt.participants.some((one) => one.userId === target.id && !one.sharing);

  return (
    <Card floating testID="target-card">
      <Inline gap="md">
        {subject && <SubjectDisc subject={subject} fresh={fresh} />}
        <Column gap="hair" grow>
          <Text variant="heading" role="heading" aria-level={2}>
            {name}
          </Text>
          {target.layerId === PARTY_LAYER && <FixLine subjectId={target.id} silent={silent} />}
          {place && (
            <Text variant="small" color="faint">
              {[t(`card.${place.kind}`), place.note].filter(Boolean).join(" · ")}
            </Text>
          )}
        </Column>
        <IconButton
          icon="close"
          label={t("common:close")}
          testID="card-close"
          onPress={closeCard}
          style={{ alignSelf: "flex-start", margin: -space.xs }}
        />
      </Inline>
      <Inline wrap justify="space-between">
        <Distance to={target} />
        <Button
          large
          variant="secondary"
          icon="navigate-outline"
          label={t("card.guide")}
          testID="guide"
          onPress={() => guideTo({ ...target, name })}
        />
      </Inline>
      <Slot name="CardDetail" props={{ hunt, ground, target }} />
    </Card>
  );
}
