import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Keyboard, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { acknowledge } from "../../services/leading/calls";
import { type AlarmGroup, useAlarms } from "../../services/leading/shown-alarms";
import { nameText } from "../../services/leading/wording";
import { useCurrentHunt } from "../../stores/live-hunts";
import { showWayTo } from "../../stores/live-view";
import { useUser } from "../../stores/session";
import { makeStyles } from "../../theme/theme";
import { space, target, width } from "../../theme/tokens";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { clearToasts } from "../ui/toast";
import { ALARM_ICONS, useCallerPosition, useCallLine } from "./alarm-lines";

/** Takes the whole screen until the user has acknowledged each alarm. */
export function AlarmOverlay(): ReactElement | null {
  const [first] = useAlarms().unanswered;
  return first ? <Takeover key={first[0].id} alarms={first} /> : null;
}

function Takeover({ alarms }: { alarms: AlarmGroup }): ReactElement {
  const { t } = useTranslation("leading");
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { id: userId } = useUser();
  const line = useCallLine(alarms[0]);
  const { kind, callerName, huntId } = alarms[0];
  const position = useCallerPosition(alarms[0]);
  const isOnMap = useCurrentHunt()?.id === huntId;
  const title =
    kind === "help" ? t("help.needs", { name: nameText(callerName) }) : t("ceaseFire.order");

  useEffect(() => {
    Keyboard.dismiss();
    // One that still waits may say that an earlier cease-fire is lifted.
    clearToasts();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  function answer(): void {
    void acknowledge(alarms, userId);
    if (kind === "help" && isOnMap && position) showWayTo(position);
  }

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      testID="alarm-overlay"
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom + space.huge }]}
    >
      <ScrollView tabIndex={0} style={styles.column} contentContainerStyle={styles.words}>
        <Icon name={ALARM_ICONS[kind]} size={80} color="onAccent" />
        <Text
          variant="display"
          color="onAccent"
          center
          style={kind === "ceaseFire" && styles.order}
        >
          {title}
        </Text>
        <Text variant="title" color="onAccent" center>
          {line}
        </Text>
        <Text color="onAccent" center>
          {t(`${kind}.instruction`)}
        </Text>
      </ScrollView>
      <Button
        variant="secondary"
        icon="checkmark"
        label={t("acknowledge")}
        testID="acknowledge"
        style={[styles.column, styles.answer]}
        onPress={answer}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    paddingHorizontal: space.xl,
    backgroundColor: colors.red,
  },
  column: { width: "100%", maxWidth: width.dialog },
  words: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.lg,
    paddingVertical: space.xl,
  },
  order: { fontSize: 44, lineHeight: 52 },
  answer: { minHeight: target.glove * 1.5 },
}));
