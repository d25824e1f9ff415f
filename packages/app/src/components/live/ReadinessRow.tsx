import type { ReactElement } from "react";
import { Icon } from "../ui/Icon";
import { Row, type RowProps } from "../ui/Row";

/** One line of the checklist before a hunt. Its subtitle says the state in words. */
export function ReadinessRow({ ready, ...row }: RowProps & { ready: boolean }): ReactElement {
  const mark = (
    <Icon
      name={ready ? "checkmark-circle" : "alert-circle"}
      size={24}
      color={ready ? "green" : "amber"}
    />
  );
  return <Row {...row} leading={mark} />;
}
