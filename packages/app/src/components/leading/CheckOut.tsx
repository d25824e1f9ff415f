import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAlarms } from "../../services/leading/shown-alarms";
import { useRoll } from "../../services/leading/use-roll";
import { nameText } from "../../services/leading/wording";
import { useUser } from "../../stores/session";
import type { LiveProps } from "../live/extension";
import { Banner } from "../ui/Banner";
import { Column } from "../ui/Layout";
import { RollRows } from "./RollSheet";

/** What the leader should know before ending the hunt. It never stops them. */
export function CheckOut(live: LiveProps): ReactElement {
  const { t } = useTranslation("leading");
  const { id: userId } = useUser();
  const out = useRoll(live.hunt).filter(
    ({ hunter, status }) => status !== "done" && hunter.userId !== userId,
  );
  const alarms = useAlarms()
    .standing.map(([first]) => first)
    .filter(({ huntId }) => huntId === live.hunt.id);
  return (
    <Column testID="check-out">
      {alarms.map(({ id, kind, callerName }) => (
        <Banner key={id} tone="red" title={t(`${kind}.atEnd`, { name: nameText(callerName) })} />
      ))}
      {out.length === 0 ? (
        <Banner tone="green" title={t("roll.allDone")} />
      ) : (
        <>
          <Banner
            tone="amber"
            title={t("roll.stillOut", { count: out.length })}
            message={t("roll.stillOutAdvice")}
          />
          <RollRows {...live} roll={out} />
        </>
      )}
    </Column>
  );
}
