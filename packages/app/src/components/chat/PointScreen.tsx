import { sharedPointsLayer } from "@hgm/map/layers/shared-points";
import { getGround } from "@hgm/shared/api/grounds";
import { formatCoordinates } from "@hgm/shared/rules/coordinates";
import { type LatLon, latLonSchema } from "@hgm/shared/schemas/common";
import type { MapHandle } from "@hgm/map/contract";
import { useMutation } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { threadHref } from "../../services/chat/routes";
import { say } from "../../services/chat/say";
import { useApi } from "../../services/queries";
import { GroundMap } from "../map/GroundMap";
import { useScheme } from "../map/use-scheme";
import { Button } from "../ui/Button";
import { goBack } from "../ui/Header";
import { Column, Inline } from "../ui/Layout";
import { ErrorBanner, LoadingState } from "../ui/Loaded";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { ConversationRoute } from "./ConversationRoute";
import type { Conversation } from "./use-conversation";
import { useFreshFix, useWayTo } from "./use-way-to";

const POINT_ZOOM = 14;

export function PointScreen(): ReactElement {
  return (
    <ConversationRoute>{(conversation) => <Point conversation={conversation} />}</ConversationRoute>
  );
}

/** Shows the point in the address, or without one lets the user choose a point to send. */
function Point({ conversation }: { conversation: Conversation }): ReactElement {
  const { threadId, groundId, placeName } = conversation;
  const { t } = useTranslation("chat");
  const scheme = useScheme();
  const map = useRef<MapHandle>(null);
  const { lat, lon } = useLocalSearchParams<{ lat?: string; lon?: string }>();
  const [shared] = useState(latLonSchema.safeParse({ lat: Number(lat), lon: Number(lon) }).data);
  const [point, setPoint] = useState(shared);
  const own = useFreshFix();
  const way = useWayTo(point);
  const ground = useApi(getGround, { params: { id: groundId ?? "" } }, { enabled: !!groundId });
  const layers = useMemo(
    () => [sharedPointsLayer(point ? [{ id: "point", ...point }] : [], scheme)],
    [point, scheme],
  );
  const send = useMutation({
    mutationFn: (chosen: LatLon) => say(threadId, { point: chosen }),
    onSuccess: () => goBack(threadHref(threadId)),
  });

  function chooseOwn(fix: LatLon): void {
    setPoint({ lat: fix.lat, lon: fix.lon });
    map.current?.show({ centre: fix, zoom: POINT_ZOOM });
  }

  return (
    <Screen
      fill
      banners="warnings"
      testID="chat-point-screen"
      title={t(shared ? "point.name" : "point.share")}
      subtitle={placeName}
      back={threadHref(threadId)}
      footer={
        <>
          <Column gap="hair" role="status">
            {way && <Text variant="heading">{way}</Text>}
            <Text selectable color={way ? "faint" : "text"} testID="point-coordinates">
              {point ? formatCoordinates(point) : t("point.hint")}
            </Text>
          </Column>
          <ErrorBanner error={send.error} />
          {!shared && (
            <Inline wrap>
              {own && (
                <Button
                  grow
                  large
                  variant="secondary"
                  icon="navigate-outline"
                  label={t("point.mine")}
                  onPress={() => chooseOwn(own)}
                />
              )}
              <Button
                grow
                large
                label={t("point.send")}
                disabled={!point}
                busy={send.isPending || send.isSuccess}
                testID="point-send"
                onPress={() => point && send.mutate(point)}
              />
            </Inline>
          )}
        </>
      }
    >
      {/* The map frames the ground as it opens, so it waits for the first answer about it. */}
      {!shared && !ground.data && ground.failureCount === 0 && !ground.isError ? (
        <LoadingState />
      ) : (
        <GroundMap
          ref={map}
          ground={ground.data ?? null}
          layers={layers}
          initial={shared && { centre: shared, zoom: POINT_ZOOM }}
          ownPosition={own}
          onPress={shared ? undefined : (press) => setPoint(press.point)}
        />
      )}
    </Screen>
  );
}
