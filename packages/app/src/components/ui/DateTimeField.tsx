import dayjs from "dayjs";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import DatePicker from "react-native-date-picker";
import { currentLocale, formatDate, formatDateTime } from "../../i18n/format";
import { useTheme } from "../../theme/theme";
import { type DateTimeFieldProps, dateTimeValue } from "./date-time-value";
import { FieldFrame, useFieldStyles } from "./FieldFrame";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

/** The only user of react-native-date-picker, which is mounted only while it is open. */
export function DateTimeField(props: DateTimeFieldProps): ReactElement {
  const { mode = "datetime", value, onChange, ...frame } = props;
  const { t } = useTranslation();
  const { dark } = useTheme();
  const box = useFieldStyles();
  const [open, setOpen] = useState(false);
  const format = mode === "date" ? formatDate : formatDateTime;
  const shown = value ? format(value) : t("field.chooseDate");
  return (
    <FieldFrame {...frame}>
      <Tappable
        testID={frame.testID}
        aria-label={`${frame.label}, ${shown}`}
        onPress={() => setOpen(true)}
        style={[box.input, { justifyContent: "center" }, Boolean(frame.error) && box.wrong]}
      >
        <Text color={value ? "text" : "faint"}>{shown}</Text>
      </Tappable>
      {open && (
        <DatePicker
          modal
          open
          mode={mode}
          date={dayjs(value || undefined).toDate()}
          locale={currentLocale()}
          theme={dark ? "dark" : "light"}
          title={frame.label}
          confirmText={t("done")}
          cancelText={t("cancel")}
          onCancel={() => setOpen(false)}
          onConfirm={(picked) => {
            setOpen(false);
            onChange(dateTimeValue(picked, mode));
          }}
        />
      )}
    </FieldFrame>
  );
}
