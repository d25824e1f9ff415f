import { renewIngestUrl, unpairTracker } from "@hgm/shared/api/trackers";
import type { Dog } from "@hgm/shared/schemas/dogs";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/use-now";
import { agoText, collarKindOf } from "../../services/dogs/wording";
import { useApiMutation } from "../../services/queries";
import { copyText } from "../../services/share-text";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { RowGroup } from "../ui/Card";
import { confirm } from "../ui/confirm";
import { Field } from "../ui/Field";
import { Inline } from "../ui/Layout";
import { ErrorBanner } from "../ui/Loaded";
import { Row } from "../ui/Row";

export function PairedCollar({ dog, children }: { dog: Dog; children?: ReactNode }): ReactElement {
  const { t } = useTranslation(["dogs", "common"]);
  const now = useNow();
  const { status, ingestUrl } = dog;
  const unpair = useApiMutation(unpairTracker, { changes: ["/dogs?"] });
  const renew = useApiMutation(renewIngestUrl, { changes: ["/dogs?"] });
  const ask = (action: "unpair" | "renew"): Promise<boolean> =>
    confirm({
      title: t(`pairing.${action}`),
      message: t(`pairing.${action}Help`),
      confirmLabel: t(`pairing.${action}`),
      danger: true,
    });

  return (
    <>
      <RowGroup>
        <Row
          icon="radio-outline"
          title={t(`pairing.kinds.${collarKindOf(dog) ?? "own"}`)}
          subtitle={dog.trackerSerial ?? undefined}
        />
      </RowGroup>
      <Banner
        testID="collar-contact"
        tone={status ? "green" : "neutral"}
        icon={status ? "checkmark-circle" : "time-outline"}
        message={
          status ? `${t("status.heard")} ${agoText(status.heardAt, now)}` : t("status.notHeard")
        }
      />
      {children}
      {status && (
        <Button
          icon="paw-outline"
          label={t("showDog")}
          testID="show-dog"
          onPress={() => router.dismissTo(`/dogs/${dog.id}`)}
        />
      )}
      {ingestUrl ? (
        <>
          <Field
            label={t("pairing.address")}
            hint={t("pairing.addressHelp")}
            value={ingestUrl}
            readOnly
            multiline
          />
          <Inline wrap>
            <Button
              grow
              variant={status ? "secondary" : "primary"}
              icon="copy-outline"
              label={t("common:copy")}
              onPress={() => copyText(ingestUrl)}
            />
            <Button
              grow
              variant="secondary"
              label={t("pairing.renew")}
              onPress={async () => (await ask("renew")) && renew.mutate({})}
            />
          </Inline>
        </>
      ) : null}
      <ErrorBanner error={unpair.error ?? renew.error} />
      <Button
        variant="dangerGhost"
        label={t("pairing.unpair")}
        busy={unpair.isPending}
        onPress={async () => (await ask("unpair")) && unpair.mutate({ params: { id: dog.id } })}
      />
    </>
  );
}
