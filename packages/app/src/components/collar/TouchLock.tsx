import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Modal, View } from "react-native";
import { makeStyles } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { Icon } from "../ui/Icon";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";

const HOLD_MS = 3000;

/** Covers the app against paws and branches, in black, which costs an OLED screen nothing. */
export function TouchLock({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const { t } = useTranslation("dogs");
  const styles = useStyles();
  return (
    // Android's back button must not lift it either.
    <Modal statusBarTranslucent aria-label={t("collar.locked")} onRequestClose={() => {}}>
      <StatusBar hidden />
      <View style={styles.cover} testID="touch-lock">
        <Text variant="heading" color="white" center>
          {t("collar.locked")}
        </Text>
        <Tappable
          aria-label={t("collar.unlock")}
          style={styles.button}
          delayLongPress={HOLD_MS}
          onLongPress={onUnlock}
          accessibilityActions={[{ name: "activate" }]}
          onAccessibilityAction={onUnlock}
        >
          <Icon name="lock-closed" size={36} color="white" />
        </Tappable>
        <Text color="white" center>
          {t("collar.unlock")}
        </Text>
      </View>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  cover: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xl,
    padding: space.xxl,
    backgroundColor: colors.black,
  },
  button: {
    width: 96,
    height: 96,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.white,
  },
}));
