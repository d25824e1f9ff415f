import { baseCredits } from "@hgm/map/mapbox";
import { type ReactElement, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  baseStyleUnder,
  kindOf,
  kindsOf,
  shortfallsOf,
  shownLayers,
} from "../../services/layers/selection";
import { shortfallText } from "../../services/layers/wording";
import { useBaseMapChoice } from "../../stores/base-map";
import { makeStyles } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import type { LayerStanding } from "./LayerChip";
import { MapboxLogo } from "./MapboxLogo";
import { MapCredit } from "./MapCredit";

interface LayerNotesProps extends LayerStanding {
  mapboxFailed: boolean;
  /** The device is offline, over a ground that it has downloaded. */
  hasDownload: boolean;
  /** The map has no room for notes, nor the chip with which to act on them. */
  creditOnly: boolean;
}

/** What the chosen layers lack in this view, and whose maps they are. */
export function LayerNotes(props: LayerNotesProps): ReactElement {
  const { catalogue, hasToken, down, mapboxFailed, hasDownload } = props;
  const { t } = useTranslation(["layers", "map"]);
  const styles = useStyles();
  const choice = useBaseMapChoice();
  const view = useSyncExternalStore(props.view.subscribe, props.view.get);
  const kinds = kindsOf(choice);
  const isMapbox = kindOf(choice.style) === undefined;
  const shown = catalogue && view ? shownLayers(catalogue, view, kinds) : [];
  const shortfalls =
    catalogue && view ? kinds.flatMap((kind) => shortfallsOf(catalogue, view, kind, down)) : [];

  const notes = [
    ...(isMapbox && hasDownload ? [t("note.useDownload")] : []),
    ...(isMapbox && hasToken && mapboxFailed ? [t("note.mapboxDown")] : []),
    ...shortfalls
      // Abroad, Mapbox's map takes over, and nobody there needs reminding of it.
      .filter(({ kind, reason }) => !(hasToken && reason === "notHere" && kind === "topo"))
      .map(shortfallText),
  ];
  const national = new Map(shown.map((layer) => [layer.attribution, layer.attributionUrl]));
  const hasNationalBase = shown.some(({ kind }) => kind !== "borders");
  const credits = [
    ...[...national].map(([text, url]) => ({ text, url })),
    ...(hasToken ? baseCredits(baseStyleUnder(choice.style)) : []),
    ...(hasToken || hasNationalBase ? [] : [{ text: t("map:base.none") }]),
  ];

  return (
    <>
      {!props.creditOnly &&
        notes.map((note) => (
          <View key={note} role="status" testID="layer-note" style={styles.note}>
            <Icon name="information-circle-outline" size={16} />
            <Text variant="caption" color="text" maxFontSizeMultiplier={1.4} style={styles.words}>
              {note}
            </Text>
          </View>
        ))}
      {hasToken && <MapboxLogo />}
      <MapCredit credits={credits} />
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  note: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
    pointerEvents: "none",
  },
  words: { flexShrink: 1 },
}));
