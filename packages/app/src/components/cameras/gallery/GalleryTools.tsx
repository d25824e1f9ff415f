import { isSilent } from "@hgm/shared/rules/cameras/status-report";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useNow } from "../../../hooks/use-now";
import { cameraHref } from "../../../services/cameras/paths";
import { unseenOf, unseenText } from "../../../services/cameras/use-cameras";
import { space } from "../../../theme/tokens";
import { Banner } from "../../ui/Banner";
import { Chip } from "../../ui/Chip";
import { Column } from "../../ui/Layout";
import { CameraChips, type CameraChoice } from "../CameraChips";
import { ChipRail } from "../../ui/ChipRail";
import { type Filters, FilterSheet } from "./FilterSheet";

interface GalleryToolsProps extends CameraChoice {
  filters: Filters;
  onFilter: (filters: Filters) => void;
  onSelect: () => void;
}

/** What stands above the pictures: the ways to narrow them, and word of a camera gone silent. */
export function GalleryTools({
  filters,
  onFilter,
  onSelect,
  ...choice
}: GalleryToolsProps): ReactElement {
  const { t } = useTranslation("cameras");
  const now = useNow(60_000);
  const [filtering, setFiltering] = useState(false);
  const cameras = choice.chosen ? [choice.chosen] : choice.cameras;
  const { arrivedAfter, ...chosenFilters } = filters;
  const active = Object.values(chosenFilters).filter(Boolean).length;
  const count = unseenOf(cameras);
  const [unseenSince] = cameras
    .filter((one) => one.unseenCount > 0)
    .map((one) => one.seenAt)
    .sort();
  const silent = cameras.filter((camera) => isSilent(camera, now));

  return (
    <Column gap="md" style={styles.tools}>
      <ChipRail>
        <Chip
          testID="open-filters"
          icon={active > 0 ? "funnel" : "funnel-outline"}
          label={active > 0 ? `${t("filter.title")} · ${active}` : t("filter.title")}
          onPress={() => setFiltering(true)}
        />
        <Chip
          testID="start-selecting"
          icon="checkmark-circle-outline"
          label={t("select.start")}
          onPress={onSelect}
        />
        {(count > 0 || arrivedAfter) && (
          <Chip
            testID="unseen"
            label={t("unseen", { count, shown: unseenText(count) })}
            selected={Boolean(arrivedAfter)}
            onPress={() =>
              onFilter({ ...filters, arrivedAfter: arrivedAfter ? undefined : unseenSince })
            }
          />
        )}
        <CameraChips {...choice} />
      </ChipRail>
      {silent[0] && (
        <Banner
          tone="amber"
          testID="silent-warning"
          message={t(silent.length > 1 ? "silent.several" : "silent.title", {
            name: silent.map(({ name }) => name).join(", "),
          })}
          action={{
            label: t("silent.check"),
            onPress: () => silent[0] && router.push(cameraHref(silent[0])),
          }}
        />
      )}
      {filtering && (
        <FilterSheet
          filters={filters}
          onClose={() => setFiltering(false)}
          onApply={(chosen) => {
            onFilter(chosen);
            setFiltering(false);
          }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ tools: { paddingTop: space.sm } });
