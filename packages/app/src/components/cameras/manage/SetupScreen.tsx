import { changeCamera, getCameraSetup, renewCameraSecrets } from "@hgm/shared/api/cameras";
import type { CameraSetup } from "@hgm/shared/schemas/cameras";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { cameraHref, cameraPaths } from "../../../services/cameras/paths";
import { useApi, useApiMutation } from "../../../services/queries";
import { copyText } from "../../../services/share-text";
import { useCameraSecrets } from "../../../stores/cameras";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { RowGroup } from "../../ui/Card";
import { confirm } from "../../ui/confirm";
import { goBack } from "../../ui/Header";
import { IconButton } from "../../ui/IconButton";
import { ErrorBanner, Loaded } from "../../ui/Loaded";
import { Row } from "../../ui/Row";
import { Screen } from "../../ui/Screen";
import { Segments } from "../../ui/Segments";
import { SwitchRow } from "../../ui/SwitchRow";
import { Text } from "../../ui/Text";
import { CardUploadPanel } from "./CardUploadPanel";
import { DeliveryLog } from "./DeliveryLog";
import { firstWay, setupLines, type Way, WAYS } from "./setup-lines";
import type { CameraScreenProps } from "./WithCamera";

function Encryption({
  groundId,
  camera,
  setup,
}: CameraScreenProps & { setup: CameraSetup }): ReactElement {
  const { t } = useTranslation(["cameras", "common"]);
  const change = useApiMutation(changeCamera, { changes: cameraPaths(groundId) });

  async function allow(allowUnencrypted: boolean): Promise<void> {
    const question = {
      title: t("setup.allow"),
      message: t("setup.allowRisk"),
      confirmLabel: t("setup.allowConfirm"),
    };
    if (allowUnencrypted && !(await confirm(question))) return;
    change.mutate({ params: { id: camera.id }, body: { allowUnencrypted } });
  }

  return (
    <>
      {!setup.tls && !camera.allowUnencrypted && (
        <Banner tone="amber" message={t("setup.noCertificate")} />
      )}
      <RowGroup>
        <SwitchRow
          testID="allow-unencrypted"
          icon="lock-open-outline"
          title={t("setup.allow")}
          subtitle={t("setup.allowHint")}
          value={camera.allowUnencrypted}
          onChange={allow}
        />
      </RowGroup>
      <ErrorBanner error={change.error} />
    </>
  );
}

function Instructions(props: CameraScreenProps & { setup: CameraSetup }): ReactElement {
  const { camera, setup } = props;
  const { t } = useTranslation(["cameras", "common"]);
  const secrets = useCameraSecrets((all) => all[camera.id]);
  const [way, setWay] = useState<Way>(() => firstWay(setup));
  const lines = setupLines(way, setup, secrets);
  const renewal = useApiMutation(renewCameraSecrets, {
    changes: [],
    onSuccess: (fresh) => useCameraSecrets.setState({ [camera.id]: fresh }),
  });

  async function renew(): Promise<void> {
    const question = {
      title: t("setup.renew"),
      message: t("setup.renewWarning"),
      confirmLabel: t("setup.renewConfirm"),
    };
    if (await confirm({ ...question, danger: true })) renewal.mutate({ params: { id: camera.id } });
  }

  return (
    <>
      <Segments
        label={t("setup.way")}
        testID="way"
        options={WAYS.map((value) => ({ value, label: t(`doors.${value}`) }))}
        value={way}
        onChange={setWay}
      />
      {way === "card" ? (
        <>
          <Text color="secondary">{t("setup.how.card")}</Text>
          <CardUploadPanel {...props} />
        </>
      ) : lines.length === 0 ? (
        <Banner
          tone="amber"
          message={t("setup.closed", { setting: way === "smtp" ? "SMTP_PORT" : "FTP_PORT" })}
        />
      ) : (
        <>
          <Text color="secondary">{t(`setup.how.${way}`)}</Text>
          <RowGroup>
            {lines.map(({ name, value }) => (
              <Row
                key={name}
                title={t(`setup.lines.${name}`)}
                subtitle={value ? undefined : t("setup.shownOnce")}
                trailing={
                  value && (
                    <IconButton
                      icon="copy-outline"
                      label={`${t("common:copy")}: ${t(`setup.lines.${name}`)}`}
                      onPress={() => copyText(value)}
                    />
                  )
                }
              >
                {value && (
                  <Text selectable testID={`setup-${name}`} color="secondary">
                    {value}
                  </Text>
                )}
              </Row>
            ))}
          </RowGroup>
          {secrets && <Banner icon="key-outline" message={t("setup.keep")} />}
          {way !== "http" && <Encryption {...props} />}
        </>
      )}
      <DeliveryLog cameraId={camera.id} />
      <ErrorBanner error={renewal.error} />
      {lines.length > 0 && (
        <Button
          variant="secondary"
          icon="refresh"
          testID="renew-secrets"
          label={t("setup.renew")}
          busy={renewal.isPending}
          onPress={renew}
        />
      )}
    </>
  );
}

export function SetupScreen(props: CameraScreenProps): ReactElement {
  const { camera } = props;
  const { t } = useTranslation(["cameras", "common"]);
  const query = useApi(getCameraSetup, { params: { id: camera.id } });
  return (
    <Screen
      title={t("setup.title")}
      subtitle={camera.name}
      back={cameraHref(camera)}
      footer={
        <Button
          testID="setup-done"
          label={t("common:done")}
          onPress={() => goBack(cameraHref(camera))}
        />
      }
    >
      <Loaded query={query}>{(setup) => <Instructions {...props} setup={setup} />}</Loaded>
    </Screen>
  );
}
