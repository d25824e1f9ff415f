import { listHuntDogs } from "@hgm/shared/api/dogs";
import { setParticipation } from "@hgm/shared/api/hunts";
import { isInParty, isOpen } from "@hgm/shared/rules/hunt-state";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useOwnDogs } from "../../services/dogs/own-dogs";
import { useApi, useApiMutation } from "../../services/queries";
import { invalidate } from "../../services/query-client";
import { useUser } from "../../stores/session";
import { RowGroup } from "../ui/Card";
import { ErrorBanner } from "../ui/Loaded";
import { Section } from "../ui/Section";
import { SwitchRow } from "../ui/SwitchRow";

interface BringDogRowsProps {
  huntId: string;
  only?: { dogId: string; title: string };
}

/** A switch for each of the user's dogs. The party sees a dog only while its switch is on. */
export function BringDogRows({ huntId, only }: BringDogRowsProps): ReactElement {
  const { t } = useTranslation("dogs");
  const params = { id: huntId };
  const own = useOwnDogs().data ?? [];
  const party = useApi(listHuntDogs, { params }, { offline: true }).data?.items;
  const save = useApiMutation(setParticipation, {
    changes: ["/dogs?"],
    onSuccess: () => invalidate(`/hunts/${huntId}/dogs`),
  });
  const stored = own.map(({ id }) => id).filter((id) => party?.some((dog) => dog.id === id));
  const brought = (save.isPending && save.variables.body.dogIds) || stored;

  function bring(dogId: string, on: boolean): void {
    const others = brought.filter((id) => id !== dogId);
    save.mutate({ params, body: { dogIds: on ? [...others, dogId] : others } });
  }

  return (
    <>
      {own
        .filter(({ id }) => !only || id === only.dogId)
        .map(({ id, name, trackerSerial }) => (
          <SwitchRow
            key={id}
            icon="paw-outline"
            title={only?.title ?? t("bring.dog", { name })}
            subtitle={t(
              trackerSerial
                ? brought.includes(id)
                  ? "bring.seen"
                  : "bring.unseen"
                : "status.noCollar",
            )}
            value={brought.includes(id)}
            disabled={!party}
            onChange={(on) => bring(id, on)}
          />
        ))}
      <ErrorBanner error={save.error} />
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
