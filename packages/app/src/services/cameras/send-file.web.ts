import { uploadCardFiles } from "@hgm/shared/api/cameras";
import type { Receipt } from "@hgm/shared/schemas/cameras";
import { api } from "../api";
import type { PickedFile } from "../files/pick-files";
import type { Sending } from "./send-file";

export async function sendCardFile(
  id: string,
  { uri, name }: PickedFile,
  { signal, onProgress }: Sending,
): Promise<Receipt[]> {
  const body = await (await fetch(uri)).blob();
  const { items } = await api.call(
    uploadCardFiles,
    { params: { id }, query: { fileName: name }, body },
    { signal, onUploadProgress: ({ loaded }) => onProgress(loaded) },
  );
  return items;
}

export function releaseCardFile({ uri }: PickedFile): void {
  URL.revokeObjectURL(uri);
}
