import { isInParty, isOpen } from "@hgm/shared/rules/hunt-state";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useOwnDogs } from "../../services/dogs/own-dogs";
import { useBringing } from "../../services/dogs/use-bringing";
import { useUser } from "../../stores/session";
import { RowGroup } from "../ui/Card";
import { Divider } from "../ui/Layout";
import { ErrorBanner } from "../ui/Loaded";
import { Section } from "../ui/Section";
import { SwitchRow } from "../ui/SwitchRow";

interface BringDogRowsProps {
  huntId: string;
  only?: { dogId: string; title: string };
  /** Other rows come first in the same card. */
  afterRows?: boolean;
}

/** A switch for each of the user's dogs. The party sees a dog only while its switch is on. */
export function BringDogRows({ huntId, only, afterRows }: BringDogRowsProps): ReactElement {
  const { t } = useTranslation("dogs");
  const { own, brought, bring, error } = useBringing(huntId);
  return (
    <>
      {own
        .filter(({ id }) => !only || id === only.dogId)
        .map(({ id, name, trackerSerial }, index) => {
          const isBrought = brought?.includes(id) ?? false;
          const sight = isBrought ? "bring.seen" : "bring.unseen";
          return (
            <Fragment key={id}>
              {(index > 0 || afterRows) && <Divider />}
              <SwitchRow
                icon="paw-outline"
                title={only?.title ?? t("bring.dog", { name })}
                subtitle={t(trackerSerial ? sight : "status.noCollar")}
                value={isBrought}
                disabled={!brought}
                onChange={(on) => bring(id, on)}
              />
            </Fragment>
          );
        })}
      <ErrorBanner error={error} />
    </>
  );
}

export function BringDogsSection({ hunt }: { hunt: Hunt }): ReactElement | null {
  const { t } = useTranslation("dogs");
  const { id } = useUser();
  const hasDogs = Boolean(useOwnDogs().data?.length);
  const takesPart = isInParty(hunt.participants.find(({ userId }) => userId === id));
  if (!hasDogs || !takesPart || !isOpen(hunt.status)) return null;
  return (
    <Section title={t("bring.title")}>
      <RowGroup>
        <BringDogRows huntId={hunt.id} />
      </RowGroup>
    </Section>
  );
}
