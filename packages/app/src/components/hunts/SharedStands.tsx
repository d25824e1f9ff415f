import type { Pin } from "@hgm/shared/schemas/ground";
import type { Participant } from "@hgm/shared/schemas/hunt";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../ui/Banner";

export type Placed = Pick<Participant, "displayName" | "standId">;

export function namesByStand(party: Placed[]): Map<string, string[]> {
  const names = new Map<string, string[]>();
  for (const { standId, displayName } of party) {
    if (standId) names.set(standId, [...(names.get(standId) ?? []), displayName]);
  }
  return names;
}

/** A warning, not a refusal: a beginner often sits with a mentor. */
export function SharedStands({ party, stands }: { party: Placed[]; stands: Pin[] }): ReactElement {
  const { t } = useTranslation("hunts");
  const shared = [...namesByStand(party)].filter(([, names]) => names.length > 1);
  return (
    <>
      {shared.map(([standId, names]) => (
        <Banner
          key={standId}
          tone="amber"
          testID="shared-stand"
          message={t("sharedStand", {
            names: names.join(", "),
            stand: stands.find(({ id }) => id === standId)?.name,
          })}
        />
      ))}
    </>
  );
}
