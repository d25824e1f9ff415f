import { eraseTrack, exportTrack } from "@hgm/shared/api/diary";
import type { DiaryEntry, TrackSummary } from "@hgm/shared/schemas/diary";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { saveFile } from "../../services/files/save-file";
import { useApiMutation } from "../../services/queries";
import { Button } from "../ui/Button";
import { confirm } from "../ui/confirm";
import { Inline } from "../ui/Layout";
import { ErrorBanner } from "../ui/Loaded";
import { Section } from "../ui/Section";

function OwnTrack({ entry, track }: { entry: DiaryEntry; track: TrackSummary }): ReactElement {
  const { t } = useTranslation("diary");
  const params = { id: entry.id, subjectId: track.subjectId };
  const download = useApiMutation(exportTrack, {
    changes: [],
    onSuccess: (gpx) => saveFile(`${entry.title} - ${track.name}.gpx`, exportTrack.download, gpx),
  });
  const erase = useApiMutation(eraseTrack, { changes: [`/hunts/${entry.id}`] });

  async function askToErase(): Promise<void> {
    const question = {
      title: t("track.eraseAsk"),
      message: t("track.eraseMessage"),
      confirmLabel: t("track.erase"),
      danger: true,
    };
    if (await confirm(question)) erase.mutate({ params });
  }

  return (
    <Section
      title={track.subjectType === "dog" ? t("track.dog", { name: track.name }) : t("track.own")}
      testID="own-track"
    >
      <Inline wrap>
        <Button
          grow
          variant="secondary"
          icon="download-outline"
          label={t("track.export")}
          busy={download.isPending}
          testID="track-export"
          onPress={() => download.mutate({ params })}
        />
        <Button
          grow
          variant="dangerGhost"
          label={t("track.erase")}
          busy={erase.isPending}
          testID="track-erase"
          onPress={askToErase}
        />
      </Inline>
      <ErrorBanner error={download.error ?? erase.error} />
    </Section>
  );
}

/** The user's own track, and those of their dogs. */
export function OwnTracks({ entry }: { entry: DiaryEntry }): ReactElement[] {
  return entry.tracks
    .filter(({ own }) => own)
    .map((track) => <OwnTrack key={track.subjectId} entry={entry} track={track} />);
}
