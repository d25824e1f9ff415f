import { setCameraNotices } from "@hgm/shared/api/cameras";
import type { CameraList } from "@hgm/shared/schemas/cameras";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { formatBytes } from "../../../i18n/format";
import { cameraHref, cameraPaths } from "../../../services/cameras/paths";
import { systemNotices } from "../../../services/notices/system-notices";
import { useApiMutation } from "../../../services/queries";
import { RowGroup } from "../../ui/Card";
import { ErrorBanner } from "../../ui/Loaded";
import { ProgressBar } from "../../ui/ProgressBar";
import { page } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import { SwitchRow } from "../../ui/SwitchRow";
import { Text } from "../../ui/Text";
import { CameraRow } from "../CameraRow";

const NEARLY_FULL = 0.9;

export function CameraListTab({
  groundId,
  list,
}: {
  groundId: string;
  list: CameraList;
}): ReactElement {
  const { t } = useTranslation("cameras");
  const notices = useApiMutation(setCameraNotices, { changes: cameraPaths(groundId) });
  const used = list.storedBytes / list.allowanceBytes;
  return (
    <ScrollView contentContainerStyle={page.column}>
      <RowGroup>
        {list.items.map((camera) => (
          <CameraRow
            key={camera.id}
            camera={camera}
            onPress={() => router.push(cameraHref(camera))}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <SwitchRow
          testID="camera-notices"
          icon="notifications-outline"
          title={t("notice.title")}
          subtitle={t("notice.hint")}
          value={list.notify}
          onChange={(notify) => {
            if (notify) void systemNotices.ask();
            notices.mutate({ params: { id: groundId }, body: { notify } });
          }}
        />
      </RowGroup>
      <ErrorBanner error={notices.error} />
      <Section title={t("storage.title")}>
        <ProgressBar
          value={used}
          label={t("storage.title")}
          tone={used > NEARLY_FULL ? "amber" : "green"}
        />
        <Text variant="small" color="faint">
          {t("storage.used", {
            used: formatBytes(list.storedBytes),
            allowance: formatBytes(list.allowanceBytes),
          })}
        </Text>
      </Section>
    </ScrollView>
  );
}
