import type { ReactElement } from "react";
import { makeStyles } from "../../theme/theme";
import { radius, target } from "../../theme/tokens";
import { Icon, type IconName } from "../ui/Icon";
import { Tappable, type TappableProps } from "../ui/Tappable";

interface SendButtonProps extends Omit<TappableProps, "children"> {
  icon: IconName;
  label: string;
  /** Grows beyond the thumb that holds it. */
  swollen?: boolean;
}

/** The composer's round button, sized for gloves. */
export function SendButton({ icon, label, swollen, ...rest }: SendButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable {...rest} aria-label={label} style={[styles.button, swollen && styles.swollen]}>
      <Icon name={icon} size={26} color="onAccent" />
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    width: target.glove,
    height: target.glove,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.green,
  },
  swollen: { transform: [{ scale: 1.25 }] },
}));
