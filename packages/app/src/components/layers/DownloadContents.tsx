import type { DownloadPlan } from "@hgm/shared/rules/map-download";
import { COUNTRIES } from "@hgm/shared/schemas/layers";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { countryNames } from "../../services/layers/wording";
import { RowGroup } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Row";

const KINDS = ["topo", "aerial", "borders"] as const;

/** Each layer of the ground, with whether it comes along and, if not, why. */
export function DownloadContents({ plan }: { plan: DownloadPlan }): ReactElement {
  const { t } = useTranslation("layers");
  const rows = COUNTRIES.flatMap((country) =>
    KINDS.flatMap((kind) => {
      const isIt = (item: { country: string; kind: string }) =>
        item.country === country && item.kind === kind;
      const gap = plan.gaps.find(isIt);
      const isIncluded = plan.parts.some(isIt);
      if (!gap && !isIncluded) return [];
      return (
        <Row
          key={`${country}-${kind}`}
          testID={`download-${country}-${kind}`}
          title={`${t(`kind.${kind}`)} · ${countryNames([country])}`}
          subtitle={gap && t(`gap.${gap.reason}`)}
          leading={
            gap ? (
              <Icon name={isIncluded ? "alert-circle" : "close-circle"} color="amber" />
            ) : (
              <Icon name="checkmark-circle" color="green" />
            )
          }
        />
      );
    }),
  );
  return <RowGroup>{rows}</RowGroup>;
}
