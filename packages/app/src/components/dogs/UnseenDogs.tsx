import { contains } from "@hgm/shared/geo/outline";
import type { Dog } from "@hgm/shared/schemas/dogs";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/use-now";
import { useOwnDogs } from "../../services/dogs/own-dogs";
import { useBringing } from "../../services/dogs/use-bringing";
import { errorText } from "../../services/errors";
import type { LiveProps } from "../live/extension";
import { Strip } from "../ui/Strips";

const REFRESH_MS = 60_000;
/** Long enough to outlast a gap in the collar's coverage. */
const RECENT_MS = 15 * 60_000;

/** Warns of a dog of the user's that is on the ground but not in the hunt: no shot check knows it. */
export function UnseenDogs({ hunt, ground }: LiveProps): ReactElement {
  const { t } = useTranslation("dogs");
  const now = useNow(REFRESH_MS);
  const { own, brought, bring, error } = useBringing(hunt.id);
  const [dismissed, setDismissed] = useState<string[]>([]);
  const leftOut = own.filter(
    ({ id, trackerSerial }) =>
      trackerSerial && brought && !brought.includes(id) && !dismissed.includes(id),
  );
  useOwnDogs(leftOut.length > 0 && REFRESH_MS);

  function isOnGround({ status }: Dog): boolean {
    const fix = status?.fix;
    return !!fix && now - Date.parse(fix.ts) < RECENT_MS && contains(ground.boundary, fix);
  }

  return (
    <>
      {leftOut.filter(isOnGround).map(({ id, name }) => (
        <Strip
          key={id}
          icon="paw-outline"
          testID="dog-unseen"
          title={t("bring.leftOut", { name })}
          message={error ? errorText(error) : undefined}
          action={{ label: t("bring.now"), onPress: () => bring(id, true), testID: "bring-dog" }}
          onDismiss={() => setDismissed([...dismissed, id])}
        />
      ))}
    </>
  );
}
