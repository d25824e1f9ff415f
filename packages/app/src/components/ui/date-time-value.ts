import dayjs from "dayjs";
import type { FieldFrameProps } from "./FieldFrame";

export interface DateTimeFieldProps extends FieldFrameProps {
  /** `datetime` (the default) holds an ISO time, and `date` a calendar day such as `2027-10-05`. */
  mode?: "datetime" | "date";
  /** Empty while nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
}

export function dateTimeValue(picked: Date | string, mode: DateTimeFieldProps["mode"]): string {
  const moment = dayjs(picked);
  if (!moment.isValid()) return "";
  return mode === "date" ? moment.format("YYYY-MM-DD") : moment.startOf("minute").toISOString();
}
