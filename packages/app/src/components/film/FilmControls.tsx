import type { Report } from "@hgm/shared/schemas/reports";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { formatTime } from "../../i18n/format";
import type { Player } from "../../services/diary/player";
import { makeStyles, useWide } from "../../theme/theme";
import { space, target } from "../../theme/tokens";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Inline } from "../ui/Layout";
import { RoundButton } from "../ui/RoundButton";
import { Text } from "../ui/Text";
import { TextLimit } from "../ui/text-size";
import { Scrubber, useMinute } from "./Scrubber";

/** What the buttons need with the highest speed at normal text size. */
const BUTTON_ROW_WIDTH_PX = 320;

interface FilmControlsProps {
  player: Player;
  events: Report[];
  onList: () => void;
}

function Clock({ player }: { player: Player }): ReactElement {
  return (
    <Text variant="title" testID="film-time" style={{ fontVariant: ["tabular-nums"] }}>
      {formatTime(useMinute(player))}
    </Text>
  );
}

export function FilmControls({ player, events, onList }: FilmControlsProps): ReactElement {
  const { t } = useTranslation("diary");
  const styles = useStyles();
  const wide = useWide();
  const speedLimit = Math.max(1, useWindowDimensions().width / BUTTON_ROW_WIDTH_PX);
  const playing = useStore(player.store, (state) => state.playing);
  const speed = useStore(player.store, (state) => state.speed);
  const shown = useStore(player.store, (state) => state.shown);

  function goBack(): void {
    const isOnEvent = player.store.getState().time === player.reel.moments[shown - 1];
    player.showEvent(shown - (isOnEvent ? 2 : 1));
  }

  return (
    <View style={styles.panel}>
      <Inline wrap justify="space-between" align="baseline">
        <Clock player={player} />
        <Text variant="small" color="faint" testID="film-progress">
          {t("film.progress", { shown, all: events.length })}
        </Text>
      </Inline>
      <Scrubber player={player} events={events} />
      <Inline justify="space-between">
        <View style={styles.side}>
          <TextLimit value={speedLimit}>
            <Button
              style={styles.speed}
              variant="secondary"
              label={`${speed}×`}
              aria-label={t("film.speed", { speed })}
              testID="film-speed"
              onPress={player.nextSpeed}
            />
          </TextLimit>
        </View>
        <IconButton
          icon="play-skip-back-outline"
          label={t("film.previous")}
          testID="film-previous"
          onPress={goBack}
        />
        <RoundButton
          tone="green"
          icon={playing ? "pause" : "play"}
          label={t(playing ? "film.pause" : "film.play")}
          testID="film-toggle"
          onPress={playing ? player.pause : player.play}
        />
        <IconButton
          icon="play-skip-forward-outline"
          label={t("film.next")}
          testID="film-next"
          onPress={() => player.showEvent(shown)}
        />
        <View style={[styles.side, styles.end]}>
          {!wide && (
            <IconButton
              icon="list-outline"
              label={t("film.jump")}
              testID="film-list"
              onPress={onList}
            />
          )}
        </View>
      </Inline>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  panel: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  side: { flex: 1, minWidth: target.normal, alignItems: "flex-start" },
  speed: { paddingHorizontal: space.sm },
  end: { alignItems: "flex-end" },
}));
