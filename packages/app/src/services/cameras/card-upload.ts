import { CallFailure } from "@hgm/shared/api/client";
import type { Receipt } from "@hgm/shared/schemas/cameras";
import { type CardUpload, useCardUploads } from "../../stores/cameras";
import type { PickedFile } from "../files/pick-files";
import { releaseCardFile, sendCardFile, type Sending } from "./send-file";

const AT_ONCE = 3;
/** The server finds repeats by content, so sending a file again is always safe. */
const RETRY_AFTER_MS = [1000, 3000];
/** These would stop every other file too. */
const FATAL_CODES = ["allowance_full", "not_found", "unauthorized"];

async function sendPatiently(
  cameraId: string,
  file: PickedFile,
  sending: Sending,
): Promise<Receipt[]> {
  for (const waitMs of RETRY_AFTER_MS) {
    try {
      return await sendCardFile(cameraId, file, sending);
    } catch (error) {
      if (sending.signal.aborted || !(error instanceof CallFailure && error.passing)) throw error;
      await new Promise((resolve) => setTimeout(resolve, waitMs));
    }
  }
  return sendCardFile(cameraId, file, sending);
}

function concernsOneFile(error: unknown): boolean {
  return error instanceof CallFailure && !error.passing && !FATAL_CODES.includes(error.code);
}

async function run(cameraId: string, before: Omit<CardUpload, "stop" | "running">): Promise<void> {
  const stop = new AbortController();
  const queue = [...before.left];
  let upload: CardUpload = { ...before, stop, running: true, left: [], stoppedBy: undefined };
  useCardUploads.setState({ [cameraId]: upload });
  function change(fields: Partial<CardUpload>): void {
    upload = { ...upload, ...fields };
    // After signing out, nothing of this upload may come back.
    if (useCardUploads.getState()[cameraId]?.stop === stop)
      useCardUploads.setState({ [cameraId]: upload });
  }

  async function send(file: PickedFile): Promise<void> {
    let counted = 0;
    function onProgress(bytesSent: number): void {
      change({ sentBytes: upload.sentBytes + bytesSent - counted });
      counted = bytesSent;
    }
    try {
      const [receipt] = await sendPatiently(cameraId, file, { signal: stop.signal, onProgress });
      change(
        receipt?.outcome === "repeat"
          ? { repeats: upload.repeats + 1 }
          : { stored: upload.stored + 1 },
      );
    } catch (error) {
      if (!concernsOneFile(error)) {
        onProgress(0);
        change({ left: [...upload.left, file], ...(!stop.signal.aborted && { stoppedBy: error }) });
        return;
      }
      change({ refused: [...upload.refused, { name: file.name, error }] });
    }
    onProgress(file.size ?? 0);
    releaseCardFile(file);
  }

  async function work(): Promise<void> {
    for (let file; !stop.signal.aborted && !upload.stoppedBy && (file = queue.shift());)
      await send(file);
  }
  await Promise.all(Array.from({ length: AT_ONCE }, work));
  // What failed goes last, so that one unreadable file cannot hold up the rest.
  change({ running: false, left: [...queue, ...upload.left] });
}

/** In the order of their names, which is the order that they were taken in. */
export function uploadCard(cameraId: string, files: PickedFile[]): Promise<void> {
  return run(cameraId, {
    files: files.length,
    bytes: files.reduce((sum, file) => sum + (file.size ?? 0), 0),
    left: [...files].sort((a, b) => (a.name < b.name ? -1 : 1)),
    ...{ sentBytes: 0, stored: 0, repeats: 0, refused: [] },
  });
}

export async function resumeCard(cameraId: string): Promise<void> {
  const upload = useCardUploads.getState()[cameraId];
  if (upload && !upload.running) await run(cameraId, upload);
}

export function dismissCard(cameraId: string): void {
  useCardUploads.getState()[cameraId]?.left.forEach(releaseCardFile);
  useCardUploads.setState({ [cameraId]: undefined });
}
