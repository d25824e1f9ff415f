import type { ReactElement, ReactNode } from "react";
import { makeStyles } from "../../theme/theme";
import { radius, space, target, typeScale } from "../../theme/tokens";
import { Icon } from "./Icon";
import { Column, Inline } from "./Layout";
import { Text } from "./Text";

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  testID?: string;
}

export function FieldError(props: { message: string; testID?: string }): ReactElement {
  return (
    <Inline gap="xs" align="flex-start" role="alert" testID={props.testID}>
      <Icon name="alert-circle" size={18} color="red" />
      <Text variant="small" color="red" style={useFieldStyles().error}>
        {props.message}
      </Text>
    </Inline>
  );
}

/** A label above any kind of input, and its error or hint below. */
export function FieldFrame(props: FieldFrameProps & { children: ReactNode }): ReactElement {
  const { label, hint, error, testID, children } = props;
  const styles = useFieldStyles();
  return (
    <Column gap="xs">
      <Text variant="small" color="secondary" style={styles.label}>
        {label}
      </Text>
      {children}
      {error ? (
        <FieldError message={error} testID={testID && `${testID}-error`} />
      ) : hint ? (
        <Text variant="small" color="faint">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const useFieldStyles = makeStyles((colors) => ({
  label: { fontWeight: "600" },
  error: { flex: 1 },
  input: {
    minHeight: target.normal,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: typeScale.body.fontSize,
  },
  wrong: { borderColor: colors.red },
}));
