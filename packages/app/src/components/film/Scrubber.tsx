import { TALLY_LOOKS } from "@hgm/map/layers/reports";
import { tallyOf } from "@hgm/shared/rules/reports";
import type { Report } from "@hgm/shared/schemas/reports";
import { type ReactElement, useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, type GestureResponderEvent, View } from "react-native";
import { useStore } from "zustand";
import { formatTime } from "../../i18n/format";
import type { Player } from "../../services/diary/player";
import { makeStyles } from "../../theme/theme";
import { radius, space, target } from "../../theme/tokens";

const THUMB = 22;
const STEPS = 50;
const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Home: -STEPS,
  End: STEPS,
};

/** The film's time to the minute, so that text renders once a minute and not once a frame. */
export function useMinute({ store }: Player): number {
  return useStore(store, ({ time }) => time - (time % 60_000));
}

/** The timeline, with a mark for each event. It takes a finger, a keyboard and a screen reader. */
export function Scrubber({ player, events }: { player: Player; events: Report[] }): ReactElement {
  const { t } = useTranslation("diary");
  const styles = useStyles();
  const { reel, store } = player;
  const span = reel.to - reel.from;
  const minute = useMinute(player);
  const [width, setWidth] = useState(1);
  const [offset] = useState(() => new Animated.Value(0));
  const drag = useRef({ left: 0, resumes: false });

  useEffect(() => {
    const follow = (): void =>
      offset.setValue(Math.round(((store.getState().time - reel.from) / span) * width));
    follow();
    return store.subscribe(follow);
  }, [store, reel, span, width, offset]);

  const marks = useMemo(
    () =>
      events.map((report) => {
        const left = ((Date.parse(report.ts) - reel.from) / span) * width;
        return (
          <View
            key={report.id}
            style={[styles.mark, { left, backgroundColor: TALLY_LOOKS[tallyOf(report)].fill }]}
          />
        );
      }),
    [events, reel, span, width, styles],
  );

  const step = (steps: number): void => player.seek(store.getState().time + (steps * span) / STEPS);
  const move = ({ nativeEvent }: GestureResponderEvent): void =>
    player.seek(reel.from + ((nativeEvent.pageX - drag.current.left) / width) * span);
  const release = (): void =>
    void (drag.current.resumes && store.getState().time < reel.to && player.play());
  function grab(event: GestureResponderEvent): void {
    const { pageX, locationX } = event.nativeEvent;
    drag.current = { left: pageX - locationX + THUMB / 2, resumes: store.getState().playing };
    player.pause();
    move(event);
  }
  // React Native's types know nothing of the browser's keys.
  const keys = {
    onKeyDown: ({ key }: { key: string }) => KEY_STEPS[key] && step(KEY_STEPS[key]),
  } as object;

  return (
    <View
      {...keys}
      accessible
      tabIndex={0}
      role="slider"
      aria-label={t("film.timeline")}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.max(0, Math.round(((minute - reel.from) / span) * 100))}
      aria-valuetext={formatTime(minute)}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent }) =>
        step(nativeEvent.actionName === "increment" ? 1 : -1)
      }
      onLayout={({ nativeEvent }) => setWidth(Math.max(1, nativeEvent.layout.width - THUMB))}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={move}
      onResponderRelease={release}
      onResponderTerminate={release}
      testID="film-scrubber"
      style={styles.area}
    >
      <View style={styles.line}>
        {marks}
        <Animated.View style={[styles.played, { width: offset }]} />
        <Animated.View style={[styles.thumb, { transform: [{ translateX: offset }] }]} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  area: {
    height: target.normal,
    justifyContent: "center",
    paddingHorizontal: THUMB / 2,
    userSelect: "none",
  },
  line: {
    height: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.inputBorder,
    pointerEvents: "none",
  },
  played: { height: space.xs, borderRadius: radius.round, backgroundColor: colors.green },
  mark: {
    position: "absolute",
    top: -space.lg,
    width: 10,
    height: 10,
    marginLeft: -5,
    borderRadius: 2,
    borderWidth: 1,
    borderColor: colors.white,
    transform: [{ rotate: "45deg" }],
  },
  thumb: {
    position: "absolute",
    top: (space.xs - THUMB) / 2,
    left: -THUMB / 2,
    width: THUMB,
    height: THUMB,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.green,
  },
}));
