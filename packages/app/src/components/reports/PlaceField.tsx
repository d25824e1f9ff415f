import { isStale } from "@hgm/shared/rules/fix-age";
import type { Placed } from "@hgm/shared/rules/fix-quality";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Form } from "../../hooks/use-form";
import { formatDuration } from "../../i18n/format";
import { serverNow } from "../../services/clock";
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
}

export function PlaceField({ form, huntId, fix }: PlaceFieldProps): ReactElement {
  const { t } = useTranslation("reports");
  const [picking, setPicking] = useState(false);
  const [oldAge] = useState(
    () => fix && isStale(fix.at, serverNow()) && formatDuration(serverNow() - fix.at),
  );
  const { lat, lon } = form.values;
  const place = lat === null || lon === null ? null : { lat, lon };
  const isOwn = fix !== null && fix.lat === lat && fix.lon === lon;
  const fault = place ? isOwn && oldAge && t("place.old", { age: oldAge }) : t("place.needed");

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
              color={form.errors.lat ? "red" : "amber"}
              role={form.errors.lat ? "alert" : undefined}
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
