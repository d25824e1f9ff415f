import type { ReactElement } from "react";
import { View } from "react-native";
import { makeStyles } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Inline } from "./Layout";
import { Text } from "./Text";

interface StatTileProps {
  value: string | number;
  label: string;
  icon?: IconName;
  testID?: string;
}

/** A figure over its name. Put several in `<Inline wrap align="stretch">`. */
export function StatTile({ value, label, icon, testID }: StatTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View testID={testID} style={styles.tile}>
      <Inline gap="xs">
        {icon && <Icon name={icon} size={18} color="faint" />}
        <Text variant="title" style={styles.value}>
          {value}
        </Text>
      </Inline>
      <Text variant="small" color="faint">
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minWidth: 96,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.muted,
  },
  value: { flexShrink: 1, fontVariant: ["tabular-nums"] },
}));
