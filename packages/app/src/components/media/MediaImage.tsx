import { Image, type ImageContentFit } from "expo-image";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { type MediaSource, useMediaUri } from "../../services/media/use-media-uri";
import { useOnline } from "../../stores/connection";
import { makeStyles } from "../../theme/theme";
import { Icon } from "../ui/Icon";

interface MediaImageProps extends MediaSource {
  /** A picked photo that is not saved yet. It comes before the other sources. */
  localUri?: string;
  /** What a screen reader says. */
  label: string;
  fit?: ImageContentFit;
  /** Must give it a size. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A stored, queued or just picked photo. One that failed is tried again when the link is back. */
export function MediaImage(props: MediaImageProps): ReactElement {
  const { label, fit = "cover", localUri, mediaKey, queuedRef, style, testID } = props;
  const { t } = useTranslation("chat");
  const styles = useStyles();
  const online = useOnline();
  const source = useMediaUri(localUri ? {} : { mediaKey, queuedRef });
  const uri = localUri ?? source.uri;
  const attempt = `${online} ${uri}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();
  const failed = source.failed || failedAttempt === attempt;
  const cacheKey = localUri || queuedRef ? undefined : (mediaKey ?? undefined);

  return (
    <View
      role="img"
      accessible
      aria-label={failed ? t("media.failed", { label }) : label}
      testID={testID}
      style={[styles.frame, style]}
    >
      {uri && !failed ? (
        <Image
          source={{ uri, cacheKey }}
          alt=""
          accessibilityLabel=""
          contentFit={fit}
          style={StyleSheet.absoluteFill}
          onError={() => {
            setFailedAttempt(attempt);
            if (cacheKey) source.refetch();
          }}
        />
      ) : (
        <Icon name={failed ? "cloud-offline-outline" : "image-outline"} color="faint" />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.muted,
  },
}));
