import pino, { type Logger } from "pino";
import { rootCause } from "./explain-failure";

/** JSON lines on standard error, which leaves standard output to what a command prints. */
export function createLogger(level: string): Logger {
  const destination = pino.destination({ fd: 2, sync: true });
  // A log on a full disk must not take the server with it.
  destination.on("error", () => {});
  return pino(
    {
      level,
      serializers: {
        // A failed query's own message and fields hold its values: positions, texts and hashes.
        err(error: unknown) {
          const { name, code, message, stack } = rootCause(error);
          return { name, code, message, stack };
        },
      },
    },
    destination,
  );
}
