import { execFile } from "node:child_process";
import { constants, setPriority } from "node:os";
import { promisify } from "node:util";
import { CAMERA_LIMITS } from "@hgm/shared/schemas/cameras";

export interface VideoFile {
  path: string;
  contentType: string;
}

export interface VideoConverter {
  isInstalled(): Promise<boolean>;
  /** A frame from the start, as JPEG. */
  poster(video: VideoFile, durationS: number | null): Promise<Buffer>;
  /** Writes H.264 and AAC with the index first and no tags. `recode` false keeps the frames. */
  toMp4(video: VideoFile, target: string, recode: boolean): Promise<void>;
}

export const CONVERSION_TIMEOUT_MS = 10 * 60_000;

const DISK_FULL = "No space left on device";

const words = (text: string) => text.split(" ");
const FIT_FULL_HD =
  "scale='min(1920,iw)':'min(1080,ih)':force_original_aspect_ratio=decrease:force_divisible_by=2:out_range=tv";
// Phones play only 4:2:0. A key frame every second keeps scrubbing quick.
const RECODE = words(
  `-vf ${FIT_FULL_HD} -c:v libx264 -preset veryfast -crf 24 -pix_fmt yuv420p -force_key_frames expr:gte(t,n_forced) -threads 2`,
);

/** The format is named, not guessed, so that a file cannot pose as a playlist of other files. */
function inputOf({ path, contentType }: VideoFile): string[] {
  const format = contentType === "video/x-msvideo" ? "avi" : "mov";
  const limits = `-threads 2 -max_pixels ${CAMERA_LIMITS.videoPixels} -t ${CAMERA_LIMITS.videoSeconds}`;
  return [...words(`${limits} -protocol_whitelist file -f ${format} -i`), `file:${path}`];
}

/** Only the end of what it said: a damaged video draws a complaint for each frame. */
function failureOf(said: Buffer | string): Error {
  const error = new Error(`ffmpeg failed: ${said.toString().slice(-300)}`);
  return said.includes(DISK_FULL) ? Object.assign(error, { code: "ENOSPC" }) : error;
}

/** Uses the ffmpeg that `PATH` leads to. `signal` ends whatever is running. */
export function ffmpegConverter(PATH: string, signal: AbortSignal): VideoConverter {
  async function run(args: string[]): Promise<Buffer> {
    const running = promisify(execFile)("ffmpeg", [...words("-nostdin -v error -y"), ...args], {
      env: { PATH },
      encoding: "buffer",
      maxBuffer: 32 * 1024 * 1024,
      timeout: CONVERSION_TIMEOUT_MS,
      killSignal: "SIGKILL",
      signal,
    });
    // Live positions share the machine, and come first.
    if (running.child.pid) setPriority(running.child.pid, constants.priority.PRIORITY_LOW);
    const { stdout, stderr } = await running.catch((error: Error & { stderr?: Buffer }) => {
      throw failureOf(error.stderr?.length ? error.stderr : error.message);
    });
    // Some versions end as if all were well when only the file's end could not be written.
    if (stderr.includes(DISK_FULL)) throw failureOf(stderr);
    return stdout;
  }

  return {
    isInstalled: () =>
      run(["-version"]).then(
        () => true,
        () => false,
      ),
    // The first frames are often dark, while the exposure settles.
    poster: (video, durationS) =>
      run([
        ...["-ss", String(Math.min(1, (durationS ?? 0) / 3))],
        ...inputOf(video),
        ...words("-frames:v 1 -q:v 3 -f mjpeg pipe:1"),
      ]),
    async toMp4(video, target, recode) {
      await run([
        ...inputOf(video),
        ...words("-map 0:v:0 -map 0:a:0? -map_metadata -1 -c:a aac -movflags +faststart -f mp4"),
        ...(recode ? RECODE : words("-c:v copy")),
        `file:${target}`,
      ]);
    },
  };
}
