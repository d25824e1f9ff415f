import type { Viewport } from "@hgm/map/contract";
import type { Feed } from "@hgm/map/feed";
import { layersIn } from "@hgm/shared/rules/layers";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useTight } from "../../hooks/use-tight";
import type { Catalogue } from "../../services/layers/catalogue";
import { type Kind, kindOf, shortfallsOf } from "../../services/layers/selection";
import { shortfallText } from "../../services/layers/wording";
import { type MapStyle, useBaseMapChoice } from "../../stores/base-map";
import { RowGroup } from "../ui/Card";
import { Chip } from "../ui/Chip";
import type { IconName } from "../ui/Icon";
import { Row } from "../ui/Row";
import { Sheet } from "../ui/Sheet";
import { SwitchRow } from "../ui/SwitchRow";
import { Text } from "../ui/Text";

/** What can be delivered to one map just now. */
export interface LayerStanding {
  catalogue: Catalogue | undefined;
  view: Feed<Viewport | null>;
  hasToken: boolean;
  down: readonly string[];
}

const STYLE_ICONS: Record<MapStyle, IconName> = {
  national: "trail-sign-outline",
  aerial: "airplane-outline",
  standard: "map-outline",
  satellite: "earth-outline",
  hybrid: "globe-outline",
};

function LayerMenu(props: LayerStanding & { onClose: () => void }): ReactElement {
  const { catalogue, hasToken, down, onClose } = props;
  const { t } = useTranslation("layers");
  const choice = useBaseMapChoice();
  const view = props.view.get();
  const localLayers = (kind: Kind) =>
    catalogue && view ? layersIn(catalogue.layers, catalogue.coverage, view.bounds, [kind]) : [];

  /** Whose layer it is here, and what it lacks. */
  function describe(kind: Kind | undefined): string {
    if (!kind) return hasToken ? "© Mapbox" : t("note.noToken");
    if (!catalogue || !view) return t("note.noCatalogue");
    const credits = localLayers(kind).flatMap((layer) =>
      layer.available ? [layer.attribution] : [],
    );
    return [
      ...new Set(credits),
      ...shortfallsOf(catalogue, view, kind, down).map(shortfallText),
    ].join("\n");
  }
  // Only two of the countries have open photos, so elsewhere the row would only be in the way.
  const styles = (Object.keys(STYLE_ICONS) as MapStyle[]).filter(
    (style) => style !== "aerial" || choice.style === style || localLayers("aerial").length > 0,
  );

  return (
    <Sheet title={t("title")} testID="layer-menu" onClose={onClose}>
      <RowGroup role="radiogroup" aria-label={t("baseMap")}>
        {styles.map((style) => (
          <Row
            key={style}
            icon={STYLE_ICONS[style]}
            title={t(`style.${style}`)}
            subtitle={describe(kindOf(style))}
            selected={style === choice.style}
            testID={`base-${style}`}
            onPress={() => {
              useBaseMapChoice.setState({ style });
              onClose();
            }}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <SwitchRow
          icon="grid-outline"
          title={t("borders")}
          subtitle={describe("borders")}
          value={choice.borders}
          testID="borders-switch"
          onChange={(borders) => useBaseMapChoice.setState({ borders })}
        />
      </RowGroup>
      <Text variant="small" color="faint">
        {t("indicative")}
      </Text>
    </Sheet>
  );
}

export function LayerChip({ round, ...props }: LayerStanding & { round: boolean }): ReactElement {
  const { t } = useTranslation("layers");
  const [isOpen, setOpen] = useState(false);
  const name = t(`style.${useBaseMapChoice((choice) => choice.style)}`);
  const isRound = useTight() || round;
  return (
    <>
      <Chip
        floating
        round={isRound}
        icon="layers-outline"
        label={name}
        aria-label={`${t("title")}: ${name}`}
        testID="layer-chip"
        onPress={() => setOpen(true)}
      />
      {isOpen && <LayerMenu {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
