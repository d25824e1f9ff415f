import { listWounded } from "@hgm/shared/api/reports";
import { isSought } from "@hgm/shared/rules/reports";
import type { Ground } from "@hgm/shared/schemas/ground";
import type { Report } from "@hgm/shared/schemas/reports";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiList } from "../../services/queries";
import { useShownReports } from "../../services/reports/use-shown-reports";
import { RowGroup } from "../ui/Card";
import { Section } from "../ui/Section";
import { ReportMap } from "./ReportMap";
import { ReportRow } from "./ReportRow";
import { ReportView } from "./ReportView";

const NONE: Report[] = [];

/** A search often goes on after the hunt, so the ground's own screen keeps it in sight. */
export function WoundedSection({ ground }: { ground: Ground }): ReactElement | null {
  const { t } = useTranslation("reports");
  const stored = useApiList(
    listWounded,
    { params: { id: ground.id } },
    { offline: true, enabled: ground.role !== "guest" },
  );
  const sought = useShownReports(stored.data ?? NONE).filter(isSought);
  const [openId, setOpenId] = useState<string>();
  const open = sought.find(({ id }) => id === openId);
  if (sought.length === 0) return null;
  return (
    <Section title={t("wounded")} testID="wounded">
      <RowGroup>
        {sought.map((report) => (
          <ReportRow key={report.id} report={report} dated onPress={() => setOpenId(report.id)} />
        ))}
      </RowGroup>
      {open && (
        <ReportView
          report={open}
          organiser={ground.role === "admin"}
          onClose={() => setOpenId(undefined)}
        >
          <ReportMap ground={ground} report={open} />
        </ReportView>
      )}
    </Section>
  );
}
