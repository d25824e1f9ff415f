import { isStale } from "@hgm/shared/rules/fix-age";
import type { Placed } from "@hgm/shared/rules/fix-quality";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Form } from "../../hooks/use-form";
import { formatDuration } from "../../i18n/format";
import { wayText } from "../../services/live/wording";
import type { ReportDraft } from "../../services/reports/draft";
import { RowGroup } from "../ui/Card";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { PlacePicker } from "./PlacePicker";

interface PlaceFieldProps {
  form: Form<ReportDraft>;
  huntId: string;
  /** The hunter's own position when the report was begun. */
  fix: Placed | null;
  ts: string;
}

export function PlaceField({ form, huntId, fix, ts }: PlaceFieldProps): ReactElement {
  const { t } = useTranslation("reports");
  const [picking, setPicking] = useState(false);
  const oldAge = fix && isStale(fix.at, Date.parse(ts)) && formatDuration(Date.parse(ts) - fix.at);
  const { lat, lon } = form.values;
  const isOwn = lat === null || lon === null;
  const place = isOwn ? fix : { lat, lon };
  const fault = place ? isOwn && oldAge && t("place.old", { age: oldAge }) : t("place.needed");

  const isMissed = !place && form.errors.lat;

  function title(): string {
    if (!place) return t("place.choose");
    if (isOwn) return t("place.own");
    return fix ? t("place.from", { way: wayText(fix, place) }) : t("place.marked");
  }

  return (
    <>
      <RowGroup>
        <Row
          icon="location-outline"
          title={title()}
          subtitle={place && !fault ? t("place.move") : undefined}
          testID="report-place"
          onPress={() => setPicking(true)}
        >
          {fault && (
            <Text
              variant="small"
              color={isMissed ? "red" : "amber"}
              role={isMissed ? "alert" : undefined}
            >
              {fault}
            </Text>
          )}
        </Row>
      </RowGroup>
      {picking && (
        <PlacePicker
          huntId={huntId}
          place={place}
          fix={fix}
          onClose={() => setPicking(false)}
          onPick={(picked) => {
            form.set("lat", picked.lat);
            form.set("lon", picked.lon);
            setPicking(false);
          }}
        />
      )}
    </>
  );
}
