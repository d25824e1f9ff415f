import { printAsync } from "expo-print";
import { cacheFile } from "../files/save-file";

/** Opens the system's print dialog. A browser has no twin of it: there the file is saved. */
export const printFile: ((name: string, pdf: ArrayBuffer) => Promise<void>) | undefined = async (
  name,
  pdf,
) => {
  const uri = cacheFile(name, pdf);
  // iOS rejects when the user merely closes the dialog.
  await printAsync({ uri }).catch((error: { code?: string }) => {
    if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
  });
};
