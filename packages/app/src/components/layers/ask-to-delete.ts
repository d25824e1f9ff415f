import { i18n } from "../../i18n/i18n";
import { deleteDownload } from "../../services/layers/downloads";
import type { MapDownload } from "../../stores/map-downloads";
import { confirm } from "../ui/confirm";

/** Asks first, since in the forest a deleted map cannot be fetched again. */
export async function askToDelete({ groundId, name }: MapDownload): Promise<void> {
  const agreed = await confirm({
    title: i18n.t("layers:download.deleteQuestion", { name }),
    message: i18n.t("layers:download.deleteWarning"),
    confirmLabel: i18n.t("common:delete"),
    danger: true,
  });
  if (agreed) await deleteDownload(groundId);
}
