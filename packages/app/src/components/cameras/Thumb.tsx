import { Image } from "expo-image";
import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { onOwnServer } from "../../services/media/links";
import { makeStyles } from "../../theme/theme";
import { radius } from "../../theme/tokens";
import { Icon, type IconName } from "../ui/Icon";

interface ThumbProps {
  url: string | null | undefined;
  /** Stands in while there is no picture. */
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the picture. */
  children?: ReactNode;
}

/** A 4:3 picture. Whatever holds it gives it its name. */
export function Thumb({ url, icon = "camera-outline", style, children }: ThumbProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <Icon name={icon} size={26} color="faint" />
      {url && (
        <Image source={onOwnServer(url)} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    aspectRatio: 4 / 3,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.button,
    backgroundColor: colors.muted,
  },
}));
