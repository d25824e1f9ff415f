import type { Burst } from "@hgm/shared/schemas/camera-media";
import type { Camera } from "@hgm/shared/schemas/cameras";
import dayjs from "dayjs";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { formatDay } from "../../../i18n/format";
import { useTextScale } from "../../../theme/text-scale";
import { space } from "../../../theme/tokens";
import { Column, Inline } from "../../ui/Layout";
import { Text } from "../../ui/Text";
import { BurstCard } from "./BurstCard";
import { galleryRows } from "./gallery-rows";

interface BurstGridProps {
  bursts: Burst[];
  cameras: Camera[];
  selection: ReadonlySet<string> | null;
  header: ReactElement;
  footer: ReactElement;
  empty: ReactElement;
  onPress: (burstId: string) => void;
  onLongPress: (burstId: string) => void;
  onEndReached: () => void;
}

const CARD_WIDTH = 220;
const GAP = space.md;

export function BurstGrid(props: BurstGridProps): ReactElement {
  const { bursts, cameras, selection, onPress, onLongPress } = props;
  const { t } = useTranslation("cameras");
  const fontScale = useTextScale();
  const [room, setRoom] = useState(0);
  const [hasScrolled, setHasScrolled] = useState(false);
  const columns = Math.max(fontScale > 1.6 ? 1 : 2, Math.floor(room / CARD_WIDTH / fontScale));
  const width = (room - GAP * (columns - 1)) / columns;
  const rows = useMemo(() => galleryRows(bursts, columns), [bursts, columns]);

  function dayName(day: string): string {
    if (dayjs().isSame(day, "day")) return t("today");
    return dayjs().subtract(1, "day").isSame(day, "day") ? t("yesterday") : formatDay(day);
  }

  return (
    <FlatList
      testID="gallery"
      // Rows drawn at a guessed width would spoil the list's estimate of those still to come.
      data={room > 0 ? rows : []}
      // Thumbnails cost data in the forest, so little is drawn ahead until the user scrolls.
      initialNumToRender={4}
      maxToRenderPerBatch={3}
      windowSize={hasScrolled ? 7 : 2}
      onScroll={() => setHasScrolled(true)}
      onEndReached={props.onEndReached}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View
          onLayout={({ nativeEvent }) =>
            nativeEvent.layout.width > 0 && setRoom(nativeEvent.layout.width)
          }
        >
          {props.header}
        </View>
      }
      ListFooterComponent={props.footer}
      ListEmptyComponent={rows.length === 0 ? props.empty : null}
      renderItem={({ item }) => (
        <Column gap="sm" style={styles.row}>
          {item.day && (
            <Text variant="heading" role="heading" aria-level={2} style={styles.day}>
              {dayName(item.day)}
            </Text>
          )}
          <Inline gap="md" align="flex-start">
            {item.bursts.map((burst) => (
              <BurstCard
                key={burst.id}
                camera={cameras.find(({ id }) => id === burst.cameraId)}
                selected={selection?.has(burst.id)}
                {...{ burst, width, onPress, onLongPress }}
              />
            ))}
          </Inline>
        </Column>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.lg },
  row: { paddingTop: GAP },

  day: { paddingTop: space.xs },
});
