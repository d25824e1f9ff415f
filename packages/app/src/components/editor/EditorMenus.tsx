import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../ui/Card";
import { Row } from "../ui/Row";
import type { EditorAction } from "./extensions/extension";
import { ObjectIcon } from "./ObjectIcon";

const TOOLS = ["stand", "pin", "subarea", "outOfBounds", "boundary"] as const;
export type Tool = (typeof TOOLS)[number];

export function ToolRows({
  onChoose,
  brief,
}: {
  onChoose(tool: Tool): void;
  brief?: boolean;
}): ReactElement {
  const { t } = useTranslation("map");
  return (
    <RowGroup>
      {TOOLS.map((tool) => (
        <Row
          key={tool}
          title={t(`kind.${tool}`)}
          subtitle={brief ? undefined : t(`tools.${tool}`)}
          leading={<ObjectIcon kind={tool} />}
          testID={`tool-${tool}`}
          onPress={() => onChoose(tool)}
        />
      ))}
    </RowGroup>
  );
}

export function ActionRows({
  actions,
  onChosen,
}: {
  actions: readonly EditorAction[];
  onChosen(): void;
}): ReactElement {
  return (
    <RowGroup>
      {actions.map((action) => (
        <Row
          key={action.title}
          {...action}
          onPress={() => {
            onChosen();
            action.onPress();
          }}
        />
      ))}
    </RowGroup>
  );
}
