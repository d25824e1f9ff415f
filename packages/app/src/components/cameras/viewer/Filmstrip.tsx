import type { CameraMedia } from "@hgm/shared/schemas/camera-media";
import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { makeStyles } from "../../../theme/theme";
import { radius, space } from "../../../theme/tokens";
import { Tappable } from "../../ui/Tappable";
import { Thumb } from "../Thumb";

interface FilmstripProps {
  frames: CameraMedia[];
  index: number;
  onChoose: (index: number) => void;
}

const FRAME_WIDTH = 76;

export function Filmstrip({ frames, index, onChoose }: FilmstripProps): ReactElement {
  const { t } = useTranslation("cameras");
  const styles = useStyles();
  const list = useRef<FlatList<CameraMedia>>(null);
  useEffect(
    () => list.current?.scrollToOffset({ offset: Math.max(0, index - 2) * FRAME_WIDTH }),
    [index],
  );
  return (
    <FlatList
      ref={list}
      horizontal
      data={frames}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.frames}
      getItemLayout={(_, at) => ({ index: at, length: FRAME_WIDTH, offset: at * FRAME_WIDTH })}
      renderItem={({ item, index: at }) => (
        <Tappable
          aria-label={t("viewer.frame", { number: at + 1, total: frames.length })}
          onPress={() => onChoose(at)}
          style={[styles.frame, at === index && styles.current]}
        >
          <Thumb
            url={item.thumbUrl}
            icon={item.kind === "video" ? "videocam-outline" : "image-outline"}
          />
        </Tappable>
      )}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  frames: { flexGrow: 1, justifyContent: "center", padding: space.sm },
  frame: {
    width: FRAME_WIDTH,
    padding: space.hair,
    borderWidth: 2,
    borderColor: colors.black,
    borderRadius: radius.floating,
  },
  current: { borderColor: colors.white },
}));
