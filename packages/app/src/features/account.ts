import { clearSavedFiles } from "../services/files/save-file";
import { systemNotices } from "../services/notices/system-notices";
import type { AppFeature } from "./feature";

export const accountFeature: AppFeature = {
  clear: async () => {
    await systemNotices.clear();
    clearSavedFiles();
  },
};
