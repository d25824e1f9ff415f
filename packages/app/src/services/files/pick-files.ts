import { getDocumentAsync } from "expo-document-picker";
import { readFile } from "./read-file";

export interface PickedFile {
  name: string;
  uri: string;
  size?: number;
  mimeType?: string;
  bytes: () => Promise<ArrayBuffer>;
}

/** Opens the system's file picker. The list is empty when the user backs out. */
export async function pickFiles(
  options: { types?: string[]; multiple?: boolean } = {},
): Promise<PickedFile[]> {
  const { types = "*/*", multiple } = options;
  const { assets } = await getDocumentAsync({ type: types, multiple, base64: false });
  return (assets ?? []).map(({ name, uri, size, mimeType, file }) => ({
    name,
    uri,
    size,
    mimeType,
    bytes: () => file?.arrayBuffer() ?? readFile(uri),
  }));
}
