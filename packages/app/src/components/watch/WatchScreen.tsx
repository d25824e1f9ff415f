import { WATCH_POLL_MS } from "@hgm/shared/schemas/watch";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, Vibration, View } from "react-native";
import { readWatchState, type WatchState } from "../../services/watch/feed";
import { makeStyles } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { Text } from "../ui/Text";
import { WatchFace } from "./WatchFace";

const LARGEST_FACE = 420;
const CEASE_FIRE_BUZZ = [0, 600, 200, 600, 200, 600];

function Centred({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().centred}>{children}</View>;
}

function Content({ state, size }: { state: WatchState; size: number }): ReactElement {
  const { t } = useTranslation("watch");
  if (state.kind === "feed") return <WatchFace feed={state.feed} size={size} />;
  return (
    <Centred>
      {state.kind === "pairing" && (
        <Text center variant="display" testID="watch-code">
          {state.code}
        </Text>
      )}
      <Text center variant="small" color="secondary">
        {t(state.kind === "pairing" ? "typeOnPhone" : "needsPro")}
      </Text>
    </Centred>
  );
}

/** What a round watch shows. It holds a secret of its own, and never an account. */
export function WatchScreen(): ReactElement {
  const { t } = useTranslation("watch");
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width, height, LARGEST_FACE);
  const { data, isError } = useQuery({
    queryKey: ["watch"],
    queryFn: readWatchState,
    refetchInterval: WATCH_POLL_MS,
    refetchIntervalInBackground: true,
    retry: false,
    networkMode: "always",
  });
  const ceaseFire = data?.kind === "feed" ? data.feed.ceaseFire?.since : undefined;
  useEffect(() => {
    if (ceaseFire) Vibration.vibrate(CEASE_FIRE_BUZZ);
  }, [ceaseFire]);

  return (
    <View style={styles.surround}>
      <View testID="watch-face" style={[styles.face, { width: size, height: size }]}>
        {ceaseFire && (
          <View role="alert" style={[styles.cap, styles.ceaseFire, { paddingTop: size / 7 }]}>
            <Text center variant="title" color="onAccent">
              {t("ceaseFire")}
            </Text>
          </View>
        )}
        {isError && (
          <View
            role="alert"
            style={[styles.cap, styles.offline, !ceaseFire && { paddingTop: size / 8 }]}
          >
            <Text center variant="caption" color="onAccent">
              {t("noContact")}
            </Text>
          </View>
        )}
        {data ? (
          <Content state={data} size={size} />
        ) : (
          <Centred>
            <Text center variant="small" color="secondary">
              {t("connecting")}
            </Text>
          </Centred>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  surround: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.black,
  },
  face: {
    borderRadius: radius.round,
    overflow: "hidden",
    backgroundColor: colors.page,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  centred: { flex: 1, justifyContent: "center", paddingHorizontal: space.xxl, gap: space.xs },
  cap: { paddingVertical: space.xs, paddingHorizontal: space.xxl },
  ceaseFire: { backgroundColor: colors.red },
  offline: { backgroundColor: colors.amber },
}));
