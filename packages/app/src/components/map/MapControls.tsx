import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Column } from "../ui/Layout";
import { RoundButton } from "../ui/RoundButton";

interface MapControlsProps {
  onZoom: (levels: number) => void;
  onShowGround?: () => void;
  onLocate?: () => void;
  children?: ReactNode;
}

/** Zoom has buttons, since a pinch needs two hands and bare fingers. */
export function MapControls({
  onZoom,
  onShowGround,
  onLocate,
  children,
}: MapControlsProps): ReactElement {
  const { t } = useTranslation("map");
  return (
    <Column gap="sm" align="center" style={{ pointerEvents: "box-none" }}>
      <RoundButton
        icon="add"
        label={t("controls.zoomIn")}
        testID="zoom-in"
        onPress={() => onZoom(1)}
      />
      <RoundButton
        icon="remove"
        label={t("controls.zoomOut")}
        testID="zoom-out"
        onPress={() => onZoom(-1)}
      />
      {onShowGround && (
        <RoundButton
          icon="scan-outline"
          label={t("controls.ground")}
          testID="show-ground"
          onPress={onShowGround}
        />
      )}
      {onLocate && (
        <RoundButton
          icon="locate-outline"
          label={t("controls.locate")}
          testID="locate"
          onPress={onLocate}
        />
      )}
      {children}
    </Column>
  );
}
