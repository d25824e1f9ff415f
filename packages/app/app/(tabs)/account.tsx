import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../src/components/ui/Screen";

export default function AccountTab(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("tabs.account")} back={false}>
      {null}
    </Screen>
  );
}
