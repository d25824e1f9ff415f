import { useFocusEffect } from "expo-router";
import { type ReactElement, useCallback, useId } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { create } from "zustand";
import { space, textLimit, width } from "../../theme/tokens";
import { Banner } from "./Banner";
import { useTopWindow } from "./open-windows";
import { TextLimit } from "./text-size";
import { dismissToast, useToasts } from "./toast";

/** The place that the screen in front has for toasts, if it has one. */
export const useToastPlace = create<{ id?: string }>(() => ({}));

interface Placed {
  style?: StyleProp<ViewStyle>;
}

export function CurrentToast({ style }: Placed): ReactElement | null {
  const current = useToasts(({ queue }) => queue[0]);
  if (!current) return null;
  const { action } = current;

  function act(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <View style={[styles.line, style]}>
      <TextLimit value={textLimit.overMap}>
        <Banner
          key={current.message}
          {...current}
          action={action && { ...action, onPress: act }}
          floating
          testID="toast"
          style={styles.toast}
          onDismiss={dismissToast}
        />
      </TextLimit>
    </View>
  );
}

/** Where a screen shows toasts: below its header and its warnings, so that they hide neither. */
export function ToastPlace({ style = toastStyles.floating }: Placed): ReactElement | null {
  const id = useId();
  useFocusEffect(
    useCallback(() => {
      useToastPlace.setState({ id });
      return () => useToastPlace.setState((place) => (place.id === id ? { id: undefined } : place));
    }, [id]),
  );
  const isInFront = useToastPlace((place) => place.id === id);
  const isCovered = useTopWindow() !== undefined;
  return isInFront && !isCovered ? <CurrentToast style={style} /> : null;
}

export const toastStyles = StyleSheet.create({
  floating: { position: "absolute", top: space.sm, left: space.sm, right: space.sm },
});

const styles = StyleSheet.create({
  line: { alignSelf: "stretch", alignItems: "center", pointerEvents: "box-none" },
  toast: { width: "100%", maxWidth: width.dialog },
});
