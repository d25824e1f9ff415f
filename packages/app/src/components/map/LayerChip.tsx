import { BASE_STYLES } from "@hgm/map/mapbox";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useBaseMapChoice } from "../../stores/base-map";
import { Banner } from "../ui/Banner";
import { RowGroup } from "../ui/Card";
import { Chip } from "../ui/Chip";
import { Row } from "../ui/Row";
import { Sheet } from "../ui/Sheet";

export function LayerChip({ hasToken }: { hasToken: boolean }): ReactElement {
  const { t } = useTranslation("map");
  const [isOpen, setOpen] = useState(false);
  const chosen = useBaseMapChoice((choice) => choice.style);
  return (
    <>
      <Chip
        floating
        icon="layers-outline"
        label={t(hasToken ? `base.${chosen}` : "base.title")}
        testID="layer-chip"
        onPress={() => setOpen(true)}
      />
      <Sheet open={isOpen} title={t("base.title")} onClose={() => setOpen(false)}>
        {!hasToken && <Banner message={t("base.noToken")} />}
        <RowGroup role="radiogroup" aria-label={t("base.title")}>
          {BASE_STYLES.map((style) => (
            <Row
              key={style}
              title={t(`base.${style}`)}
              subtitle="© Mapbox"
              selected={hasToken && style === chosen}
              disabled={!hasToken}
              testID={`base-${style}`}
              onPress={() => {
                useBaseMapChoice.setState({ style });
                setOpen(false);
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
