import { addCamera, changeCamera } from "@hgm/shared/api/cameras";
import { CLOCK_MODES } from "@hgm/shared/rules/cameras/wall-clock";
import { type Camera, cameraInputSchema } from "@hgm/shared/schemas/cameras";
import { getCalendars } from "expo-localization";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useForm } from "../../../hooks/use-form";
import { formatDuration } from "../../../i18n/format";
import { api } from "../../../services/api";
import { cameraHref, cameraPaths, galleryHref } from "../../../services/cameras/paths";
import { newId } from "../../../services/new-id";
import { invalidate } from "../../../services/query-client";
import { useCameraSecrets } from "../../../stores/cameras";
import { Button } from "../../ui/Button";
import { RowGroup } from "../../ui/Card";
import { Chip } from "../../ui/Chip";
import { useDiscardGuard } from "../../ui/discard";
import { Field } from "../../ui/Field";
import { goBack } from "../../ui/Header";
import { Inline } from "../../ui/Layout";
import { ErrorBanner } from "../../ui/Loaded";
import { Row } from "../../ui/Row";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import { PlacePicker } from "./PlacePicker";

const SILENCE_HOURS = [24, 48, 168, null];

function valuesOf(camera: Camera | undefined) {
  return {
    name: camera?.name ?? "",
    timeZone: camera?.timeZone ?? getCalendars()[0].timeZone ?? "",
    clockMode: camera?.clockMode ?? "local",
    silentAfterH: camera ? camera.silentAfterH : 48,
    place: camera?.lat != null && camera.lon !== null ? { lat: camera.lat, lon: camera.lon } : null,
  };
}

export function CameraForm({
  groundId,
  camera,
}: {
  groundId: string;
  camera?: Camera;
}): ReactElement {
  const { t } = useTranslation(["cameras", "common"]);
  const [requestKey] = useState(newId);
  const form = useForm({
    initial: valuesOf(camera),
    schema: cameraInputSchema,
    prepare: ({ place, ...values }) => ({ ...values, lat: null, lon: null, ...place }),
    messages: { timeZone: t("form.badZone") },
    async submit(body): Promise<void> {
      const added = camera
        ? null
        : await api.call(addCamera, { params: { id: groundId }, body: { ...body, requestKey } });
      if (camera) await api.call(changeCamera, { params: { id: camera.id }, body });
      void invalidate(...cameraPaths(groundId));
      allowLeaving();
      if (!added) return goBack(galleryHref(groundId));
      useCameraSecrets.setState({ [added.id]: added });
      router.replace(cameraHref(added, "setup"));
    },
  });
  const allowLeaving = useDiscardGuard(form.dirty);
  const { values } = form;

  return (
    <Screen
      title={t(camera ? "form.edit" : "add")}
      back={galleryHref(groundId)}
      footer={
        <>
          <ErrorBanner error={form.failure} />
          <Button
            testID="save-camera"
            label={t("common:save")}
            busy={form.busy}
            onPress={form.submit}
          />
        </>
      }
    >
      <Field
        testID="camera-name"
        label={t("form.name")}
        placeholder={t("form.nameExample")}
        {...form.field("name")}
      />
      <PlacePicker
        groundId={groundId}
        name={values.name}
        place={values.place}
        onChange={(place) => form.set("place", place)}
      />
      <Field
        testID="camera-zone"
        label={t("form.zone")}
        hint={camera && t("form.zoneHint")}
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field("timeZone")}
      />
      <Section title={t("form.clock")}>
        <RowGroup role="radiogroup" aria-label={t("form.clock")}>
          {CLOCK_MODES.map((mode) => (
            <Row
              key={mode}
              title={t(`form.clocks.${mode}`)}
              selected={mode === values.clockMode}
              onPress={() => form.set("clockMode", mode)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t("form.silence")}>
        <Inline wrap>
          {SILENCE_HOURS.map((hours) => (
            <Chip
              key={hours}
              label={hours ? formatDuration(hours * 3_600_000) : t("form.never")}
              selected={hours === values.silentAfterH}
              onPress={() => form.set("silentAfterH", hours)}
            />
          ))}
        </Inline>
      </Section>
    </Screen>
  );
}
