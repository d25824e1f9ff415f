import { COMPASS_POINTS } from "@hgm/shared/geo/compass";
import { AGE_CLASSES, OUTCOMES, SEXES } from "@hgm/shared/schemas/reports";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Form } from "../../hooks/use-form";
import { directionText } from "../../services/live/wording";
import type { ReportDraft } from "../../services/reports/draft";
import type { ReportTask } from "../../stores/report-sheet";
import { Chip } from "../ui/Chip";
import { Field } from "../ui/Field";
import { FieldFrame } from "../ui/FieldFrame";
import { Inline } from "../ui/Layout";
import { Segments } from "../ui/Segments";
import { PhotoField } from "./PhotoField";

interface FormProps {
  form: Form<ReportDraft>;
}

interface OptionalChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  nameOf: (value: Value) => string;
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
}

/** A second tap on the chosen option leaves the question unanswered again. */
function OptionalChoice<Value extends string | number>({
  label,
  options,
  nameOf,
  value,
  onChange,
}: OptionalChoiceProps<Value>): ReactElement {
  return (
    <FieldFrame label={label}>
      <Inline wrap role="group" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option}
            label={nameOf(option)}
            selected={option === value}
            testID={`choice-${option}`}
            onPress={() => onChange(option === value ? null : option)}
          />
        ))}
      </Inline>
    </FieldFrame>
  );
}

const HEADINGS = COMPASS_POINTS.map((_, index) => index * 45);

function HeadingField({ form, label }: FormProps & { label: string }): ReactElement {
  return (
    <OptionalChoice
      label={label}
      options={HEADINGS}
      nameOf={directionText}
      value={form.values.headingDeg}
      onChange={(value) => form.set("headingDeg", value)}
    />
  );
}

export function OutcomeFields({ form }: FormProps): ReactElement | null {
  const { t } = useTranslation("reports");
  const { type, outcome } = form.values;
  if (type !== "shot") return null;
  return (
    <>
      <Segments
        label={t("form.outcome")}
        options={OUTCOMES.map((value) => ({ value, label: t(`tally.${value}`) }))}
        value={outcome ?? undefined}
        onChange={(value) => form.set("outcome", value)}
        testID="report-outcome"
      />
      {outcome === "wounded" && <HeadingField form={form} label={t("form.flight")} />}
    </>
  );
}

export function ReportDetails({
  form,
  report,
}: FormProps & Pick<ReportTask, "report">): ReactElement {
  const { t } = useTranslation("reports");
  const { type, outcome, sex, ageClass, photoUri } = form.values;
  return (
    <>
      <PhotoField stored={report} uri={photoUri} onChange={(uri) => form.set("photoUri", uri)} />
      <Field label={t("form.note")} multiline testID="report-note" {...form.field("note")} />
      <OptionalChoice
        label={t("form.sex")}
        options={SEXES}
        nameOf={(value) => t(`sex.${value}`)}
        value={sex}
        onChange={(value) => form.set("sex", value)}
      />
      <OptionalChoice
        label={t("form.age")}
        options={AGE_CLASSES}
        nameOf={(value) => t(`age.${value}`)}
        value={ageClass}
        onChange={(value) => form.set("ageClass", value)}
      />
      {type === "shot" && outcome !== "missed" && (
        <Field
          label={t("form.weight")}
          hint={t("form.weightHint")}
          inputMode="decimal"
          testID="report-weight"
          {...form.field("weightKg")}
        />
      )}
      {(type !== "shot" || outcome === "missed") && (
        <HeadingField form={form} label={t("form.heading")} />
      )}
    </>
  );
}
