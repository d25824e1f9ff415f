import type { Alarm } from "@hgm/shared/schemas/leading";
import type { ReactElement } from "react";
import { Text } from "../ui/Text";
import { useCallLine } from "./alarm-lines";

/** An age that ticks must not interrupt a screen reader each time. */
export function CallLine({ alarm }: { alarm: Alarm }): ReactElement {
  return (
    <Text color="onAccent" aria-live="off">
      {useCallLine(alarm)}
    </Text>
  );
}
