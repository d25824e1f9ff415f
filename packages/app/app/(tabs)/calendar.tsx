import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../src/components/ui/Screen";

export default function CalendarTab(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("tabs.calendar")} back={false}>
      {null}
    </Screen>
  );
}
