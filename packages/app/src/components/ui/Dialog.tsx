import { type ReactElement, type ReactNode, useContext } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { makeStyles, useTheme } from "../../theme/theme";
import { lifted, radius, space, textLimit, width } from "../../theme/tokens";
import { FrameSlotsContext } from "./frame-slots";
import { useOpenWindow } from "./open-windows";
import { TextLimit } from "./text-size";
import { TopLayer } from "./TopLayer";

interface ModalProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A window over a dimmed screen. It holds the focus, and Escape or Back closes it. */
export function ModalWindow({ label, onClose, children }: ModalProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { id, covered } = useOpenWindow();
  const { windowWarnings } = useContext(FrameSlotsContext);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={covered}
      onRequestClose={onClose}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <TextLimit value={textLimit.page}>
        {!covered && windowWarnings}
        <View style={styles.rest}>
          {children}
          <TopLayer windowId={id} />
        </View>
      </TextLimit>
    </Modal>
  );
}

/** A box in the middle of a `ModalWindow`. */
export function DialogBox({
  children,
  footer,
}: {
  children: ReactNode;
  footer?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.middle}>
      <View style={styles.box}>
        <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
        {footer}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  rest: { flex: 1, pointerEvents: "box-none" },
  middle: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: space.xxl,
    pointerEvents: "box-none",
  },
  box: {
    ...lifted,
    width: "100%",
    maxWidth: width.dialog,
    maxHeight: "100%",
    overflow: "hidden",
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
