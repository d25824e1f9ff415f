import { formatHectares } from "@hgm/shared/geo/measure";
import { hectaresOf } from "@hgm/shared/geo/outline";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { currentLocale } from "../../i18n/format";
import { errorCode, errorText } from "../../services/errors";
import type { ParcelLookup } from "../../services/layers/use-parcel";
import { Banner } from "../ui/Banner";
import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";

const PASSING = ["network", "layer_down"];

/** A tapped property's designation and size, or why they are not known. */
export function ParcelFacts({ parcel, error, retry }: ParcelLookup): ReactElement {
  const { t } = useTranslation(["layers", "common"]);
  if (error && parcel === undefined) {
    const again = PASSING.includes(errorCode(error) ?? "")
      ? { label: t("common:retry"), onPress: retry }
      : undefined;
    return <Banner tone="amber" message={errorText(error)} action={again} testID="parcel-failed" />;
  }
  if (!parcel)
    return (
      <Text color="faint" role="status">
        {t(parcel === null ? "parcel.none" : "parcel.looking")}
      </Text>
    );
  return (
    <Column gap="hair">
      <Text variant="heading" selectable testID="parcel-designation">
        {parcel.designation}
      </Text>
      <Text variant="small" color="secondary">
        {t("parcel.size", { size: formatHectares(hectaresOf(parcel.outline), currentLocale()) })}
      </Text>
      <Text variant="small" color="faint">
        {t("indicative")}
      </Text>
    </Column>
  );
}
