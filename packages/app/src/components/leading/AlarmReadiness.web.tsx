import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ReadinessRow } from "../live/ReadinessRow";

export function AlarmReadiness(): ReactElement {
  const { t } = useTranslation("leading");
  return <ReadinessRow ready={false} title={t("ready.title")} subtitle={t("ready.browser")} />;
}
