import type { ReactElement } from "react";
import { View } from "react-native";
import { makeStyles } from "../../theme/theme";
import { radius, space, target } from "../../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface SegmentsProps<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Each option gets `<testID>-<value>`. */
  testID?: string;
}

/** One choice among a few. The options wrap where the text is large. */
export function Segments<Value extends string | number>(props: SegmentsProps<Value>): ReactElement {
  const { label, options, value, onChange, testID } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} testID={testID} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        const ink = chosen ? "text" : "faint";
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            testID={testID && `${testID}-${option.value}`}
            onPress={() => onChange(option.value)}
            style={[styles.option, chosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={chosen ? "green" : ink} />}
            <Text variant="small" color={ink} style={styles.label}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: radius.card,
    backgroundColor: colors.muted,
  },
  option: {
    flexGrow: 1,
    minHeight: target.normal,
    minWidth: target.normal,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs + space.hair,
    paddingHorizontal: space.sm,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: radius.card,
  },
  chosen: { borderColor: colors.green, backgroundColor: colors.surface },
  label: { fontWeight: "600" },
}));
