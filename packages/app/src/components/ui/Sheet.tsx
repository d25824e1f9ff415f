import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { makeStyles, useWide } from "../../theme/theme";
import { radius, space, target } from "../../theme/tokens";
import { confirmDiscard } from "./discard";
import { DialogBox, ModalWindow } from "./Dialog";
import { IconButton } from "./IconButton";
import { Inline } from "./Layout";
import { Text } from "./Text";

export interface SheetProps {
  /** Leave it out where the sheet is mounted only while it is open. */
  open?: boolean;
  title: string;
  onClose: () => void;
  /** It holds typed text, so closing asks first. */
  dirty?: boolean;
  children: ReactNode;
  /** The main action of a long sheet, which stays in reach while the rest scrolls. */
  footer?: ReactNode;
  testID?: string;
}

/** A bottom sheet as tall as its content, which scrolls. On a wide screen it is a dialog. */
export function Sheet({ open = true, ...props }: SheetProps): ReactElement | null {
  return open ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, dirty, children, footer, testID }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useWide();
  const sheet = useRef<BottomSheet>(null);

  async function close(): Promise<void> {
    if (!dirty || (await confirmDiscard())) onClose();
    else sheet.current?.expand();
  }

  const content = (
    <View testID={testID} style={[styles.content, wide && styles.dialogContent]}>
      <Inline style={styles.heading}>
        <Text variant="title" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label={t("close")} testID="sheet-close" onPress={close} />
      </Inline>
      {children}
    </View>
  );

  const foot = footer ? (
    <View style={[styles.footer, !wide && { paddingBottom: insets.bottom + space.md }]}>
      {footer}
    </View>
  ) : null;

  return (
    <ModalWindow label={title} onClose={close}>
      <KeyboardAvoidingView behavior="padding" style={styles.window}>
        {wide ? (
          <DialogBox footer={foot}>{content}</DialogBox>
        ) : (
          <GestureHandlerRootView style={styles.window}>
            <BottomSheet
              ref={sheet}
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              enablePanDownToClose
              // Room for overdrag would let a browser scroll the sheet off the bottom edge.
              overDragResistanceFactor={0}
              topInset={insets.top + target.glove}
              onClose={close}
              backgroundComponent={null}
              handleComponent={Handle}
              style={styles.sheet}
            >
              <BottomSheetScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ paddingBottom: foot ? 0 : insets.bottom }}
              >
                {content}
              </BottomSheetScrollView>
            </BottomSheet>
          </GestureHandlerRootView>
        )}
        {!wide && foot}
      </KeyboardAvoidingView>
    </ModalWindow>
  );
}

/** The library's own handle announces itself as a slider, in English. */
function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = makeStyles((colors) => ({
  window: { flex: 1, pointerEvents: "box-none" },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: "center",
    width: space.huge,
    height: space.xs,
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.inputBorder,
  },
  content: { gap: space.lg, padding: space.xl, paddingTop: space.xs },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  dialogContent: { paddingTop: space.md },
  heading: { marginRight: -space.md, marginBottom: -space.sm },
  title: { flex: 1 },
}));
