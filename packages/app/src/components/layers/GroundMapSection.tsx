import type { Ground } from "@hgm/shared/schemas/ground";
import type { ReactElement } from "react";
import { RowGroup } from "../ui/Card";
import { Row } from "../ui/Row";
import { useGroundMapActions } from "./use-ground-map-actions";

export function GroundMapSection({ ground }: { ground: Ground }): ReactElement {
  const { actions, sheet } = useGroundMapActions(ground);
  return (
    <>
      <RowGroup>
        {actions.map((action) => (
          <Row key={action.testID} {...action} />
        ))}
      </RowGroup>
      {sheet}
    </>
  );
}
