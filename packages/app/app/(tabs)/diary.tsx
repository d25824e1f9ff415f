import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../src/components/ui/Screen";

export default function DiaryTab(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("tabs.diary")} back={false}>
      {null}
    </Screen>
  );
}
