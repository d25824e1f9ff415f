import { pairTracker } from "@hgm/shared/api/trackers";
import type { TrackerType } from "@hgm/shared/schemas/dogs";
import { pairingSchema } from "@hgm/shared/schemas/trackers";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useForm } from "../../hooks/use-form";
import { api } from "../../services/api";
import { errorCode } from "../../services/errors";
import { invalidate } from "../../services/query-client";
import { TierOffer } from "../billing/TierOffer";
import { Button } from "../ui/Button";
import { Field } from "../ui/Field";
import { ErrorBanner } from "../ui/Loaded";
import { ScanButton } from "./ScanButton";

const AS_PRINTED = { autoCapitalize: "characters", autoCorrect: false } as const;

/** Pairs a collar by what its label says. */
export function SerialForm({
  dogId,
  trackerType,
}: {
  dogId: string;
  trackerType: TrackerType;
}): ReactElement {
  const { t } = useTranslation("dogs");
  const label = useLocalSearchParams<{ serial?: string; code?: string }>();
  const isOwn = trackerType === "own";
  const form = useForm({
    initial: {
      trackerType,
      trackerSerial: (isOwn && label.serial) || "",
      pairingCode: (isOwn && label.code) || "",
    },
    schema: pairingSchema,
    async submit(body) {
      await api.call(pairTracker, { params: { id: dogId }, body });
      await invalidate("/dogs?");
    },
  });

  function takeLabel({ searchParams }: URL): boolean {
    const serial = searchParams.get("serial");
    if (!serial) return false;
    form.set("trackerSerial", serial);
    form.set("pairingCode", searchParams.get("code") ?? "");
    return true;
  }

  return (
    <>
      {isOwn && <ScanButton onLink={takeLabel} />}
      <Field label={t("pairing.serial")} {...AS_PRINTED} {...form.field("trackerSerial")} />
      {isOwn && <Field label={t("pairing.code")} {...AS_PRINTED} {...form.field("pairingCode")} />}
      {errorCode(form.failure) === "tier_required" ? (
        <TierOffer feature="thirdPartyTracker" />
      ) : (
        <ErrorBanner error={form.failure} />
      )}
      <Button label={t("pairing.pair")} busy={form.busy} onPress={form.submit} />
    </>
  );
}
