import type { Socket } from "node:net";
import type { PassThrough } from "node:stream";

const PROPER_END = "\r\n.\r\n";
/** A line with only a dot, by any line ends. */
const ANY_END = /\n\.\r?\n$/;
/** A sender that has finished says no more until it is answered. */
const SILENCE_MS = 1000;

/**
 * Cheap cameras end a mail with `LF . LF`. smtp-server takes only `CRLF . CRLF`, since a server that
 * takes both lets one mail's text pass for a second mail. So such a line ends a mail here only when
 * nothing follows it, and then by putting the proper end into the stream that the library reads.
 */
export function endAtSilenceAfterDot(socket: Socket, message: PassThrough): void {
  let tail = "\n";
  let silence: NodeJS.Timeout | undefined;
  function watch(chunk: Buffer) {
    clearTimeout(silence);
    tail = (tail + chunk.subarray(-4).toString("latin1")).slice(-4);
    if (!ANY_END.test(tail)) return;
    silence = setTimeout(() => {
      // While the socket is paused, the silence is ours and not the sender's.
      if (socket.isPaused()) silence?.refresh();
      else if (message.writable) socket.unshift(PROPER_END);
    }, SILENCE_MS);
  }
  socket.on("data", watch);
  message.once("close", () => {
    clearTimeout(silence);
    socket.off("data", watch);
  });
}
