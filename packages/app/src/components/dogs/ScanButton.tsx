import { CameraView, useCameraPermissions } from "expo-camera";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { radius } from "../../theme/tokens";
import { Button } from "../ui/Button";
import { toast } from "../ui/toast";

export interface ScanButtonProps {
  /** Gets a scanned link, and says whether it was the kind that was wanted. */
  onLink: (link: URL) => boolean;
}

export function ScanButton({ onLink }: ScanButtonProps): ReactElement | null {
  const { t } = useTranslation(["dogs", "common"]);
  const [, askForCamera] = useCameraPermissions();
  const [scanning, setScanning] = useState(false);

  async function start(): Promise<void> {
    if ((await askForCamera()).granted) setScanning(true);
    else toast(t("pairing.noCamera"), { tone: "amber" });
  }

  if (!scanning)
    return (
      <Button
        variant="secondary"
        icon="qr-code-outline"
        label={t("pairing.scan")}
        onPress={start}
      />
    );
  return (
    <>
      <CameraView
        style={{ height: 260, borderRadius: radius.card, overflow: "hidden" }}
        barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
        onBarcodeScanned={({ data }) => {
          if (/^https?:\/\/[\w.:[\]-]+\/\S*$/.test(data) && onLink(new URL(data)))
            setScanning(false);
        }}
      />
      <Button variant="ghost" label={t("common:cancel")} onPress={() => setScanning(false)} />
    </>
  );
}
