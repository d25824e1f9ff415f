import { printGround } from "@hgm/shared/api/layers";
import {
  MISSING_TILES_HEADER,
  type Paper,
  PAPERS,
  PRINT_LANGUAGES,
} from "@hgm/shared/schemas/layers";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { api } from "../../services/api";
import { saveFile } from "../../services/files/save-file";
import { printFile } from "../../services/layers/print-file";
import type { OfflineGround } from "../../services/layers/use-offline-standing";
import { useBaseMapChoice } from "../../stores/base-map";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { RowGroup } from "../ui/Card";
import { ErrorBanner } from "../ui/Loaded";
import { Segments } from "../ui/Segments";
import { Sheet } from "../ui/Sheet";
import { SwitchRow } from "../ui/SwitchRow";
import { Text } from "../ui/Text";

type Deliver = (name: string, pdf: ArrayBuffer) => Promise<void>;

const savePdf: Deliver = (name, pdf) => saveFile(name, "application/pdf", pdf);

export function PrintSheet({
  ground,
  onClose,
}: {
  ground: OfflineGround;
  onClose: () => void;
}): ReactElement {
  const { t, i18n } = useTranslation("layers");
  const [paper, setPaper] = useState<Paper>("A4");
  const [borders, setBorders] = useState(useBaseMapChoice.getState().borders);
  const language = PRINT_LANGUAGES.find((code) => code === i18n.language);
  const print = useMutation({
    async mutationFn(deliver: Deliver) {
      let missing = 0;
      const pdf = await api.call(
        printGround,
        { params: { id: ground.id }, query: { paper, borders: String(borders), language } },
        { onHeaders: (headers) => (missing = Number(headers[MISSING_TILES_HEADER])) },
      );
      await deliver(`${ground.name} ${paper}.pdf`, pdf);
      return { missing };
    },
  });
  const button = (deliver: Deliver) => ({
    busy: print.isPending && print.variables === deliver,
    disabled: print.isPending && print.variables !== deliver,
    onPress: () => print.mutate(deliver),
  });

  return (
    <Sheet title={t("print.title")} testID="print-sheet" onClose={onClose}>
      <Text color="secondary">{t("print.about")}</Text>
      <Segments
        label={t("print.paper")}
        options={PAPERS.map((value) => ({ value, label: value }))}
        value={paper}
        onChange={setPaper}
        testID="paper"
      />
      <RowGroup>
        <SwitchRow icon="grid-outline" title={t("borders")} value={borders} onChange={setBorders} />
      </RowGroup>
      <ErrorBanner error={print.error} />
      {print.isPending && <Banner message={t("print.working")} />}
      {print.data && (
        <Banner
          tone={print.data.missing > 0 ? "amber" : "green"}
          message={t(print.data.missing > 0 ? "print.missing" : "print.ready", print.data)}
          testID="print-result"
        />
      )}
      {printFile && (
        <Button
          icon="print-outline"
          label={t("print.print")}
          testID="print-now"
          {...button(printFile)}
        />
      )}
      <Button
        variant={printFile ? "secondary" : "primary"}
        icon="document-outline"
        label={t("print.save")}
        testID="print-save"
        {...button(savePdf)}
      />
    </Sheet>
  );
}
