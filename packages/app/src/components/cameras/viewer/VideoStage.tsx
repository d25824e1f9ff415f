import type { CameraMedia } from "@hgm/shared/schemas/camera-media";
import { useVideoPlayer, VideoView } from "expo-video";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { onOwnServer } from "../../../services/media/links";
import { space, target, width } from "../../../theme/tokens";
import { Banner } from "../../ui/Banner";

function Player({ url }: { url: string }): ReactElement {
  // A renewed address for the same clip must not start it over.
  const [source] = useState(onOwnServer(url));
  // Muted, since it may be opened on a stand.
  const player = useVideoPlayer(source, (fresh) =>
    Object.assign(fresh, { muted: true, loop: true }),
  );
  useEffect(() => player.play(), [player]);
  return (
    <VideoView
      player={player}
      playsInline
      contentFit="contain"
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

export function VideoStage({
  media,
  onDownload,
}: {
  media: CameraMedia;
  onDownload: () => void;
}): ReactElement {
  const { t } = useTranslation("cameras");
  if (media.viewUrl) return <Player key={media.state} url={media.viewUrl} />;
  return (
    <View style={styles.middle}>
      <Banner
        testID="video-unplayable"
        icon="videocam-outline"
        message={t(`video.${media.state === "ready" ? "failed" : media.state}`)}
        action={{ label: t("viewer.download"), onPress: onDownload }}
        style={styles.notice}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  video: { position: "absolute", width: "100%", height: "100%" },
  middle: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: target.normal + space.sm,
  },
  notice: { width: "100%", maxWidth: width.dialog },
});
