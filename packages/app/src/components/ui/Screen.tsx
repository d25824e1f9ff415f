import { type ReactElement, type ReactNode, useContext } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { makeStyles } from "../../theme/theme";
import { space, width } from "../../theme/tokens";
import { FrameSlotsContext } from "./frame-slots";
import { Header, type HeaderProps } from "./Header";
import { Strips } from "./Strips";
import { ToastPlace } from "./Toasts";

export interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** The content fills the screen and does its own scrolling: a map, a list or a chat. */
  fill?: boolean;
  /** Stays at the bottom, above the keyboard: the screen's main action. */
  footer?: ReactNode;
  /** A hunt's own screens need no way back to it. `none` is for those that draw the warnings. */
  banners?: "all" | "warnings" | "none";
  /** The content has a `ToastPlace`. */
  ownToasts?: boolean;
  testID?: string;
}

/** A header, and a column that scrolls and stays clear of the keyboard and the system's bars. */
export function Screen(props: ScreenProps): ReactElement {
  const { children, fill, footer, banners = "all", ownToasts, testID, ...header } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const slots = useContext(FrameSlotsContext);
  // On a tab, the tab bar already covers the home bar.
  const paddingBottom = header.back === false ? 0 : insets.bottom;
  return (
    <View testID={testID} style={[styles.screen, { paddingBottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <Header {...header} />
        {banners !== "none" && (
          <Strips>
            {slots.warnings}
            {banners === "all" && slots.banners}
          </Strips>
        )}
        <View style={styles.screen}>
          {fill ? (
            children
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={page.column}
            >
              {children}
            </ScrollView>
          )}
          {!ownToasts && <ToastPlace />}
        </View>
        {footer ? (
          <View style={styles.footer}>
            <View style={[page.column, styles.footerColumn]}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

/** `page.column` is also the `contentContainerStyle` for a list in a `fill` screen. */
export const page = StyleSheet.create({
  column: {
    flexGrow: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: width.content,
    gap: space.lg,
    padding: space.lg,
  },
});

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  footer: { borderTopWidth: 1, borderTopColor: colors.divider },
  footerColumn: { gap: space.sm, paddingVertical: space.md },
}));
