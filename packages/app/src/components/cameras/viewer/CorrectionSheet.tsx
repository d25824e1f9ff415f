import { correctClock, undoCorrection } from "@hgm/shared/api/cameras";
import {
  type CameraMedia,
  CORRECTION_SCOPES,
  correctionInputSchema,
  type CorrectionScope,
} from "@hgm/shared/schemas/camera-media";
import type { Camera } from "@hgm/shared/schemas/cameras";
import dayjs from "dayjs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useForm } from "../../../hooks/use-form";
import { api } from "../../../services/api";
import { cameraPaths } from "../../../services/cameras/paths";
import { errorText } from "../../../services/errors";
import { invalidate } from "../../../services/query-client";
import { Button } from "../../ui/Button";
import { RowGroup } from "../../ui/Card";
import { DateTimeField } from "../../ui/DateTimeField";
import { ErrorBanner } from "../../ui/Loaded";
import { Row } from "../../ui/Row";
import { Sheet } from "../../ui/Sheet";
import { toast } from "../../ui/toast";
import { Facts } from "../Facts";
import { cameraTimeText } from "./DetailsSheet";

interface CorrectionSheetProps {
  camera: Camera;
  media: CameraMedia;
  onClose: () => void;
}

export function CorrectionSheet({ camera, media, onClose }: CorrectionSheetProps): ReactElement {
  const { t } = useTranslation(["cameras", "common"]);
  const hasFault = media.doubt === "ahead" || media.doubt === "behind";
  const day = media.localTime.slice(0, 10);
  const refresh = () => invalidate(...cameraPaths(camera.groundId));
  const form = useForm({
    initial: {
      actualTime: dayjs(media.localTime).toISOString(),
      scope: (hasFault ? "sameFault" : "burst") as CorrectionScope,
      from: day,
      to: day,
    },
    schema: correctionInputSchema,
    // The picker shows the phone's clock, whose digits are sent. It has no seconds, so those stay.
    prepare: (values) => ({
      ...values,
      mediaId: media.id,
      actualTime: dayjs(values.actualTime).format("YYYY-MM-DDTHH:mm") + media.localTime.slice(16),
    }),
    messages: { to: t("filter.reversed") },
    async submit(body) {
      const { id, count } = await api.call(correctClock, { params: { id: camera.id }, body });
      const onPress = () =>
        api
          .call(undoCorrection, { params: { id: camera.id, correctionId: id } })
          .then(refresh, (error: unknown) => toast(errorText(error), { tone: "red" }));
      toast(t("correct.done", { count }), { action: { label: t("undo"), onPress } });
      void refresh();
      onClose();
    },
  });
  const timeField = (name: "actualTime" | "from" | "to") => ({
    testID: `correct-${name}`,
    value: form.values[name],
    error: form.errors[name],
    onChange: (value: string) => form.set(name, value),
  });

  return (
    <Sheet title={t("correct.title")} dirty={form.dirty} onClose={onClose}>
      <Facts cameraTime={cameraTimeText(media)} />
      <DateTimeField
        label={t("correct.actual")}
        hint={t("correct.hint")}
        {...timeField("actualTime")}
      />
      <RowGroup role="radiogroup" aria-label={t("correct.scope")}>
        {CORRECTION_SCOPES.filter((scope) => hasFault || scope !== "sameFault").map((scope) => (
          <Row
            key={scope}
            title={t(`correct.${scope}`)}
            selected={scope === form.values.scope}
            onPress={() => form.set("scope", scope)}
          />
        ))}
      </RowGroup>
      {form.values.scope === "days" &&
        (["from", "to"] as const).map((end) => (
          <DateTimeField key={end} mode="date" label={t(`filter.${end}`)} {...timeField(end)} />
        ))}
      <ErrorBanner error={form.failure} />
      <Button
        testID="correct-save"
        label={t("common:save")}
        busy={form.busy}
        onPress={form.submit}
      />
    </Sheet>
  );
}
