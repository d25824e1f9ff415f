import type { ReactElement } from "react";
import { Icon } from "../ui/Icon";
import { Divider } from "../ui/Layout";
import { Row, type RowProps } from "../ui/Row";

interface ReadinessRowProps extends RowProps {
  ready: boolean;
  /** The others draw the line above them, since the list cannot tell how many a slot holds. */
  first?: boolean;
}

/** One line of the checklist before a hunt. Its subtitle says the state in words. */
export function ReadinessRow({ ready, first, ...row }: ReadinessRowProps): ReactElement {
  const mark = (
    <Icon
      name={ready ? "checkmark-circle" : "alert-circle"}
      size={24}
      color={ready ? "green" : "amber"}
    />
  );
  return (
    <>
      {!first && <Divider />}
      <Row {...row} leading={mark} />
    </>
  );
}
