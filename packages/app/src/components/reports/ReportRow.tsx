import { TALLY_LOOKS } from "@hgm/map/layers/reports";
import { tallyOf, type Tally } from "@hgm/shared/rules/reports";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { formatDateTime, formatTime } from "../../i18n/format";
import type { ShownReport } from "../../services/reports/use-shown-reports";
import { animalsText, verdictText } from "../../services/reports/wording";
import { useTheme } from "../../theme/theme";
import { radius, target } from "../../theme/tokens";
import { MediaImage } from "../media/MediaImage";
import { Badge } from "../ui/Badge";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";

/** A report's marker as the map draws it. */
export function ReportMark({ tally, size = 40 }: { tally: Tally; size?: number }): ReactElement {
  const { fill, icon } = TALLY_LOOKS[tally];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-12 -12 48 48">
      <Rect x={-6} y={-6} width={36} height={36} rx={7} fill={fill} transform="rotate(45 12 12)" />
      <Path
        d={icon}
        fill="none"
        stroke={useTheme().colors.white}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function QueuedBadge({ report: { queued } }: { report: ShownReport }): ReactElement | null {
  const { t } = useTranslation(["reports", "common"]);
  if (!queued) return null;
  return (
    <Badge
      tone="amber"
      label={t(queued.refusal ? "refused" : "common:pending")}
      testID="report-pending"
    />
  );
}

interface ReportRowProps {
  report: ShownReport;
  /** Adds the day, in a list that spans hunts. */
  dated?: boolean;
  onPress: () => void;
}

export function ReportRow({ report, dated, onPress }: ReportRowProps): ReactElement {
  const { t } = useTranslation("reports");
  const time = dated ? formatDateTime(report.ts) : formatTime(report.ts);
  return (
    <Row
      testID="report-row"
      leading={<ReportMark tally={tallyOf(report)} />}
      title={animalsText(report)}
      subtitle={[verdictText(report), time, report.userName].filter(Boolean).join(" · ")}
      trailing={
        report.queued ? (
          <QueuedBadge report={report} />
        ) : (
          report.photoKey && (
            <MediaImage
              mediaKey={report.photoKey}
              label={t("photo.label")}
              style={styles.thumbnail}
            />
          )
        )
      }
      onPress={onPress}
    >
      {report.note ? (
        <Text variant="small" color="secondary" numberOfLines={2}>
          {report.note}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: target.normal, height: target.normal, borderRadius: radius.button },
});
