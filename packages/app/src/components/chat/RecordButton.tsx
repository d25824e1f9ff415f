import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type GestureResponderEvent, View } from "react-native";
import { SendButton } from "./SendButton";
import type { Recorder } from "./use-recorder";

/** A shorter press is a tap, which leaves the recording running. */
const HOLD_MS = 400;
const CANCEL_SLIDE_PX = 90;

/** `slid` is far enough from the button that letting go cancels. */
export type Grip = "free" | "held" | "slid";

interface RecordButtonProps {
  recorder: Recorder;
  grip: Grip;
  onGrip: (grip: Grip) => void;
}

/** Hold to record and let go to send, slide away to cancel, or tap to start and again to stop. */
export function RecordButton({ recorder, grip, onGrip }: RecordButtonProps): ReactElement {
  const { t } = useTranslation("chat");
  const press = useRef({ x: 0, y: 0, at: 0, started: false });
  const idle = recorder.phase === "idle";

  function hasSlid({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    return Math.hypot(pageX - press.current.x, pageY - press.current.y) > CANCEL_SLIDE_PX;
  }

  function grab({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent): void {
    press.current = { x: pageX, y: pageY, at: timestamp, started: idle };
    if (!idle) return;
    onGrip("held");
    recorder.start();
  }

  function release(event: GestureResponderEvent): void {
    onGrip("free");
    const { started, at } = press.current;
    const wasHeld = event.nativeEvent.timestamp - at > HOLD_MS;
    if (hasSlid(event)) {
      if (started) recorder.end("discard");
    } else if (!started || wasHeld) {
      recorder.end("send");
    }
  }

  /** For a keyboard or a screen reader. A browser also clicks after a touch, with a `detail`. */
  function activate({ nativeEvent }: GestureResponderEvent): void {
    if ("detail" in nativeEvent && nativeEvent.detail) return;
    if (idle) recorder.start();
    else recorder.end("send");
  }

  return (
    <View
      style={{ touchAction: "none", userSelect: "none" }}
      onStartShouldSetResponderCapture={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={(event) => press.current.started && onGrip(hasSlid(event) ? "slid" : "held")}
      onResponderRelease={release}
      onResponderTerminate={() => {
        onGrip("free");
        if (press.current.started)
          recorder.end(recorder.phase === "recording" ? "interrupted" : "discard");
      }}
    >
      <SendButton
        icon={grip === "slid" ? "trash-outline" : idle || grip === "held" ? "mic" : "arrow-up"}
        label={t(idle ? "voice.record" : "voice.stopAndSend")}
        swollen={grip !== "free"}
        testID="chat-record"
        onPress={activate}
      />
    </View>
  );
}
