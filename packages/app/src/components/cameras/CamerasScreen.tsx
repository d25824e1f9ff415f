import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCameras, useIsAdmin } from "../../services/cameras/use-cameras";
import { space, width } from "../../theme/tokens";
import { EmptyState } from "../ui/EmptyState";
import { IconButton } from "../ui/IconButton";
import { Loaded } from "../ui/Loaded";
import { Screen } from "../ui/Screen";
import { Segments } from "../ui/Segments";
import { ActivityTab } from "./activity/ActivityTab";
import { Gallery } from "./gallery/Gallery";
import { CameraListTab } from "./manage/CameraListTab";

const TABS = ["pictures", "cameras", "activity"] as const;

export function CamerasScreen(props: { groundId: string; cameraId?: string }): ReactElement {
  const { groundId } = props;
  const { t } = useTranslation("cameras");
  const [tab, setTab] = useState<(typeof TABS)[number]>("pictures");
  const [cameraId, setCameraId] = useState(props.cameraId);
  const query = useCameras(groundId);
  const isAdmin = useIsAdmin(groundId);
  const add = { label: t("add"), onPress: () => router.push(`/grounds/${groundId}/cameras/new`) };

  return (
    <Screen
      fill
      testID="cameras"
      title={t("title")}
      back={`/grounds/${groundId}`}
      actions={isAdmin && <IconButton icon="add" testID="add-camera" {...add} />}
    >
      <Loaded query={query}>
        {(list) => {
          if (list.total === 0) {
            return (
              <EmptyState
                testID="cameras-empty"
                icon="camera-outline"
                title={t("none.title")}
                message={t(isAdmin ? "none.admin" : "none.member")}
                action={isAdmin ? add : undefined}
              />
            );
          }
          const chosen = list.items.find(({ id }) => id === cameraId);
          const view = { groundId, cameras: list.items, chosen, onChoose: setCameraId };
          return (
            <>
              <View style={styles.tabs}>
                <Segments
                  label={t("title")}
                  testID="cameras-tab"
                  options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
                  value={tab}
                  onChange={setTab}
                />
              </View>
              {tab === "pictures" && <Gallery {...view} />}
              {tab === "cameras" && <CameraListTab groundId={groundId} list={list} />}
              {tab === "activity" && <ActivityTab {...view} />}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: {
    alignSelf: "center",
    width: "100%",
    maxWidth: width.content,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
});
