import { File } from "expo-file-system";

/** The bytes behind a picker's or a recorder's URI. */
export function readFile(uri: string): Promise<ArrayBuffer> {
  return new File(uri).arrayBuffer();
}
