import type { TimeEvidence } from "@hgm/shared/rules/cameras/capture-time";
import type { CameraReport } from "@hgm/shared/rules/cameras/status-report";
import type { CameraMediaKind } from "@hgm/shared/schemas/camera-media";

/** What a picture or video says about itself. */
export interface MediaFacts {
  kind: CameraMediaKind;
  contentType: string;
  width: number | null;
  height: number | null;
  durationS: number | null;
  embedded?: TimeEvidence["embedded"];
  timeLapse?: boolean;
  report?: CameraReport;
  mayHoldPosition?: boolean;
  /** H.264 in an MP4 or MOV, which every phone and browser plays as it is. */
  playable?: boolean;
}
