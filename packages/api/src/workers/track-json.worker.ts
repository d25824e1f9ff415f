import { readArchive } from "../services/diary/archive";

export default function trackJson(archive: Uint8Array): string {
  return JSON.stringify(
    readArchive(archive).map(({ at, ...fix }) => ({ ts: new Date(at), ...fix })),
  );
}
