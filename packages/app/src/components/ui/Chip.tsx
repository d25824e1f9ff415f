import type { ReactElement } from "react";
import { makeStyles } from "../../theme/theme";
import { lifted, radius, space, target } from "../../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { RoundButton } from "./RoundButton";
import { Tappable, type TappableProps } from "./Tappable";
import { Text } from "./Text";

interface ChipProps extends Omit<TappableProps, "children"> {
  label: string;
  icon?: IconName;
  /** Makes the chip a choice, filled and ticked when true. */
  selected?: boolean;
  /** Lifted, for use over a map. */
  floating?: boolean;
  /** Only the icon is shown, and screen readers get the label. */
  round?: boolean;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, icon, selected, floating, round, style, ...rest } = props;
  const styles = useStyles();
  const ink = selected ? "onAccent" : "text";
  const glyph = icon ?? (selected ? "checkmark" : undefined);
  if (round && icon) return <RoundButton {...rest} icon={icon} label={label} style={style} />;
  return (
    <Tappable
      role={selected === undefined ? "button" : "checkbox"}
      aria-checked={selected}
      {...rest}
      style={[styles.chip, floating && lifted, selected && styles.selected, style]}
    >
      {glyph && <Icon name={glyph} size={18} color={ink} />}
      <Text variant="small" color={ink} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    minHeight: target.normal,
    minWidth: target.normal,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs + space.hair,
    paddingHorizontal: space.lg - space.hair,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.green, backgroundColor: colors.green },
  label: { flexShrink: 1, fontWeight: "600" },
}));
