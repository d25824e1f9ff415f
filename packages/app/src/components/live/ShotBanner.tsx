import type { ShotVerdict } from "@hgm/shared/rules/shot-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { findingLines } from "../../services/live/wording";
import { Banner } from "../ui/Banner";

/** Never green: the app knows only of those who share a position. */
const LOOKS = {
  danger: { tone: "red", icon: "hand-left", solid: true },
  cannotTell: { tone: "amber", icon: "help-circle-outline" },
  noneKnown: { tone: "neutral", icon: "information-circle-outline" },
} as const;

export function ShotBanner({ verdict }: { verdict: ShotVerdict }): ReactElement {
  const { t } = useTranslation("live");
  const { level, dangers, doubts } = verdict;
  const lines = findingLines(level === "danger" ? dangers : doubts);
  return (
    <Banner
      key={level}
      {...LOOKS[level]}
      title={t(`aim.${level}`)}
      message={lines.map((line) => (lines.length > 1 ? `• ${line}` : line)).join("\n")}
      testID={`shot-${level}`}
    />
  );
}
