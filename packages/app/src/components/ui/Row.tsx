import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTight } from "../../hooks/use-tight";
import { space, target } from "../../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Column, Inline } from "./Layout";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** In place of the icon, such as an avatar or a thumbnail. */
  leading?: ReactNode;
  /** A badge or a value at the end. It moves below the words where the text is large. */
  status?: ReactNode;
  /** Something small that stays at the end. A row that is pressed must hold no control. */
  trailing?: ReactNode;
  /** Below the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  /** Makes the row one of several choices, ticked when true. */
  selected?: boolean;
  /** With `selected`: any number of the rows can be ticked. */
  multiple?: boolean;
  danger?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function Row(props: RowProps): ReactElement {
  const { title, subtitle, icon, leading, status, trailing, children, onPress } = props;
  const { selected, multiple, danger, disabled, testID } = props;
  const isTight = useTight();
  const choice = selected !== undefined;
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={danger ? "red" : "secondary"} />)}
      <Column gap="hair" grow>
        <Text variant="strong" color={danger ? "red" : "text"}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="faint">
            {subtitle}
          </Text>
        ) : null}
        {children}
        {isTight && status ? <Inline wrap>{status}</Inline> : null}
      </Column>
      {!isTight && status}
      {trailing}
      {choice ? (
        <Tick selected={selected} multiple={multiple} />
      ) : (
        onPress && !danger && <Icon name="chevron-forward" size={18} color="faint" />
      )}
    </>
  );
  if (!onPress) {
    return (
      <View testID={testID} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Tappable
      role={choice ? (multiple ? "checkbox" : "radio") : "button"}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      testID={testID}
      style={styles.row}
    >
      {content}
    </Tappable>
  );
}

function Tick({ selected, multiple }: Pick<RowProps, "selected" | "multiple">): ReactElement {
  const on = multiple ? "checkbox" : "checkmark-circle";
  const off = multiple ? "square-outline" : "ellipse-outline";
  return <Icon name={selected ? on : off} size={24} color={selected ? "green" : "inputBorder"} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: target.glove,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + space.hair,
  },
});
