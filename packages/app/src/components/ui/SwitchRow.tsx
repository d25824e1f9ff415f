import type { ReactElement } from "react";
import { View } from "react-native";
import { makeStyles } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { Row, type RowProps } from "./Row";
import { Tappable } from "./Tappable";

interface SwitchRowProps extends Pick<
  RowProps,
  "title" | "subtitle" | "icon" | "disabled" | "testID"
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, since the platform's own is too small for a glove. */
export function SwitchRow(props: SwitchRowProps): ReactElement {
  const { value, onChange, disabled, testID, ...row } = props;
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      testID={testID}
      onPress={() => onChange(!value)}
    >
      <Row
        {...row}
        trailing={
          <View style={[styles.track, value && styles.on]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    width: 50,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.inputBorder,
  },
  on: { alignItems: "flex-end", backgroundColor: colors.green },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.surface },
}));
