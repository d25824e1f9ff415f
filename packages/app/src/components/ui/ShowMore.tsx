import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./Button";

interface Pages {
  hasMore: boolean;
  loadingMore: boolean;
  loadMore: () => void;
}

/** Under a list that comes in pages. */
export function ShowMore({ pages }: { pages: Pages }): ReactElement | null {
  const { t } = useTranslation();
  if (!pages.hasMore) return null;
  return (
    <Button
      variant="secondary"
      label={t("showMore")}
      busy={pages.loadingMore}
      onPress={pages.loadMore}
    />
  );
}
