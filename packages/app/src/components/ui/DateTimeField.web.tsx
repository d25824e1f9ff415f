import dayjs from "dayjs";
import { type ReactElement, useState } from "react";
import { formatDate, formatDateTime } from "../../i18n/format";
import { useTheme } from "../../theme/theme";
import { radius, space, target, typeScale } from "../../theme/tokens";
import { type DateTimeFieldProps, dateTimeValue } from "./date-time-value";
import { FieldFrame } from "./FieldFrame";

/** The browser's own date input. It may put the month first, so the date is spelled out below it. */
export function DateTimeField(props: DateTimeFieldProps): ReactElement {
  const { mode = "datetime", value, onChange, ...frame } = props;
  const { colors, dark } = useTheme();
  // Typing a year passes through 0002 and 0020, which must stay as typed until it is whole.
  const [typed, setTyped] = useState("");
  const pattern = mode === "date" ? "YYYY-MM-DD" : "YYYY-MM-DDTHH:mm";
  const shown =
    dateTimeValue(typed, mode) === value ? typed : value && dayjs(value).format(pattern);
  return (
    <FieldFrame hint={value && (mode === "date" ? formatDate : formatDateTime)(value)} {...frame}>
      <input
        type={mode === "date" ? "date" : "datetime-local"}
        aria-label={frame.label}
        aria-invalid={Boolean(frame.error)}
        data-testid={frame.testID}
        max={mode === "date" ? "2999-12-31" : "2999-12-31T23:59"}
        value={shown}
        onChange={({ target: input }) => {
          setTyped(input.value);
          onChange(dateTimeValue(input.value, mode));
        }}
        style={{
          boxSizing: "border-box",
          width: "100%",
          minHeight: target.normal,
          padding: `0 ${space.md}px`,
          border: `1px solid ${frame.error ? colors.red : colors.inputBorder}`,
          borderRadius: radius.button,
          background: colors.surface,
          color: colors.text,
          colorScheme: dark ? "dark" : "light",
          // A date and a time must fit on one line.
          font: `min(1rem, ${typeScale.title.fontSize}px) -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
        }}
      />
    </FieldFrame>
  );
}
