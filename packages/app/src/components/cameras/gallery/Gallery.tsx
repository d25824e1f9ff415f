import { listBursts } from "@hgm/shared/api/cameras";
import { MAX_SELECTION } from "@hgm/shared/schemas/camera-media";
import { router } from "expo-router";
import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { cameraHref } from "../../../services/cameras/paths";
import { FRESH_LINKS } from "../../../services/cameras/use-cameras";
import { useApiPages } from "../../../services/queries";
import { space } from "../../../theme/tokens";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { Column } from "../../ui/Layout";
import { ErrorBanner, Loaded, LoadingState } from "../../ui/Loaded";
import type { CameraChoice } from "../CameraChips";
import { Viewer } from "../viewer/Viewer";
import { BurstGrid } from "./BurstGrid";
import type { Filters } from "./FilterSheet";
import { GalleryTools } from "./GalleryTools";
import { SelectionBar } from "./SelectionBar";
import { useMarkSeen } from "./use-mark-seen";

const PAGE_SIZE = 48;
const NO_BURSTS: never[] = [];

export function Gallery(choice: CameraChoice): ReactElement {
  const { groundId, cameras, chosen } = choice;
  const { t } = useTranslation("cameras");
  const [filters, setFilters] = useState<Filters>({});
  const [selection, setSelection] = useState<ReadonlySet<string> | null>(null);
  const [openId, setOpenId] = useState<string>();
  const query = { ...filters, cameraId: chosen?.id, limit: PAGE_SIZE };
  const pages = useApiPages(listBursts, { params: { id: groundId }, query }, FRESH_LINKS);
  const bursts = pages.data ?? NO_BURSTS;
  const isFiltered = Object.values(filters).some(Boolean);
  useMarkSeen(groundId, chosen?.id, isFiltered ? undefined : pages.data);

  const toggle = useCallback((id: string) => {
    setSelection((before) => {
      const after = new Set(before);
      if (!after.delete(id) && after.size < MAX_SELECTION) after.add(id);
      return after;
    });
  }, []);

  const inView = chosen ? [chosen] : cameras;
  const hidden = inView.reduce((sum, camera) => sum + camera.hiddenCount, 0);
  const nothing = isFiltered ? (
    <EmptyState
      icon="funnel-outline"
      title={t("filter.nothing")}
      action={{ label: t("filter.clear"), variant: "secondary", onPress: () => setFilters({}) }}
    />
  ) : (
    <EmptyState
      testID="gallery-empty"
      icon="images-outline"
      title={t("empty.title")}
      message={t("empty.message")}
      action={{
        label: t("card.upload"),
        onPress: () => inView[0] && router.push(cameraHref(inView[0])),
      }}
    />
  );

  return (
    <>
      <BurstGrid
        {...{ bursts, cameras, selection }}
        onPress={selection ? toggle : setOpenId}
        onLongPress={toggle}
        onEndReached={pages.loadMore}
        header={
          <GalleryTools
            {...choice}
            filters={filters}
            onFilter={setFilters}
            onSelect={() => setSelection(new Set())}
          />
        }
        empty={<Loaded query={pages}>{() => nothing}</Loaded>}
        footer={
          <Column style={styles.footer}>
            {pages.loadingMore && <LoadingState />}
            {bursts.length > 0 && <ErrorBanner error={pages.error} />}
            {hidden > 0 && !isFiltered && !pages.hasMore && (
              <Button
                variant="ghost"
                icon="eye-off-outline"
                label={t("hiddenCount", { count: hidden })}
                onPress={() => setFilters({ empty: "true" })}
              />
            )}
          </Column>
        }
      />
      {selection && (
        <SelectionBar
          groundId={groundId}
          bursts={bursts.filter(({ id }) => selection.has(id))}
          onSelectAll={() =>
            setSelection(new Set(bursts.slice(0, MAX_SELECTION).map(({ id }) => id)))
          }
          onDone={() => setSelection(null)}
        />
      )}
      {openId && (
        <Viewer
          {...{ groundId, cameras, bursts }}
          firstId={openId}
          onNearEnd={pages.loadMore}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: space.md } });
