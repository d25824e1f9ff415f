import { Children, Fragment, isValidElement, type ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { makeStyles } from "../../theme/theme";
import { lifted, radius, space } from "../../theme/tokens";
import { Divider } from "./Layout";
import { Tappable } from "./Tappable";

interface CardProps extends ViewProps {
  onPress?: () => void;
  /** Lifted, for use over a map. */
  floating?: boolean;
}

export function Card({ onPress, floating, style, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  const look = [styles.outline, styles.padded, floating && styles.floating, style];
  return onPress ? (
    <Tappable {...rest} onPress={onPress} style={look} />
  ) : (
    <View {...rest} style={look} />
  );
}

interface RowGroupProps extends ViewProps {
  /** False where the rows draw their own lines. */
  divided?: boolean;
}

/** A card of rows, with a line between them. */
export function RowGroup({
  children,
  divided = true,
  style,
  ...rest
}: RowGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.outline, styles.clipped, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {divided && index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  outline: {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  padded: { padding: space.md, gap: space.sm },
  floating: { ...lifted, borderRadius: radius.floating },
  clipped: { overflow: "hidden" },
}));
