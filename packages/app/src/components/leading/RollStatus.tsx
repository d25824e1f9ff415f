import { ROLL_STATUSES, type RollStatus } from "@hgm/shared/schemas/leading";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatTime } from "../../i18n/format";
import { sayStatus } from "../../services/leading/calls";
import type { RollLine } from "../../services/leading/use-roll";
import type { Tone } from "../../theme/colors";
import { Badge } from "../ui/Badge";
import { RowGroup } from "../ui/Card";
import type { IconName } from "../ui/Icon";
import { Inline } from "../ui/Layout";
import { ErrorBanner } from "../ui/Loaded";
import { Row } from "../ui/Row";

export const STATUS_LOOKS: Record<RollStatus, { icon: IconName; tone: Tone }> = {
  onTheWay: { icon: "walk-outline", tone: "amber" },
  atStand: { icon: "pin-outline", tone: "green" },
  done: { icon: "checkmark-done-outline", tone: "neutral" },
};

export function StatusBadge({ line }: { line: RollLine }): ReactElement {
  const { t } = useTranslation(["leading", "common"]);
  const { status, since, pending } = line;
  const when = pending ? t("common:pending") : since && formatTime(since);
  const label = [t(`status.${status}`), when].filter(Boolean).join(" · ");
  return (
    <Inline>
      <Badge {...STATUS_LOOKS[status]} label={label} testID="roll-status" />
    </Inline>
  );
}

export function RollCounts({ roll }: { roll: RollLine[] }): ReactElement {
  const { t } = useTranslation("leading");
  return (
    <Inline wrap gap="xs" testID="roll-counts">
      {ROLL_STATUSES.map((status) => {
        const count = roll.filter((line) => line.status === status).length;
        const label = `${t(`status.${status}`)} · ${count}`;
        return count > 0 && <Badge key={status} {...STATUS_LOOKS[status]} label={label} />;
      })}
    </Inline>
  );
}

export function StatusChoice({ line }: { line: RollLine }): ReactElement {
  const { t } = useTranslation(["leading", "common"]);
  const say = useMutation({ mutationFn: (status: RollStatus) => sayStatus(line.hunter, status) });
  return (
    <>
      <RowGroup role="radiogroup" aria-label={line.hunter.displayName}>
        {ROLL_STATUSES.map((status) => (
          <Row
            key={status}
            testID={`status-${status}`}
            icon={STATUS_LOOKS[status].icon}
            title={t(`status.${status}`)}
            subtitle={line.pending && line.status === status ? t("common:pending") : undefined}
            selected={line.status === status}
            onPress={() => say.mutate(status)}
          />
        ))}
      </RowGroup>
      <ErrorBanner error={say.error} />
    </>
  );
}
