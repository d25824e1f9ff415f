import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../ui/Button";

/** The forecast's licence, CC BY 4.0, asks for this link wherever it is shown. */
export function ForecastCredit(): ReactElement {
  const { t } = useTranslation("weather");
  return (
    <Button
      role="link"
      variant="ghost"
      label={t("credit")}
      onPress={() => void openURL("https://open-meteo.com/")}
    />
  );
}
