import { deleteCameraMedia, markCameraMedia } from "@hgm/shared/api/cameras";
import type { Marks, Selection } from "@hgm/shared/schemas/camera-media";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { api } from "../../services/api";
import { cameraPaths } from "../../services/cameras/paths";
import { invalidate } from "../../services/query-client";
import { confirm } from "../ui/confirm";
import { toast } from "../ui/toast";

type Chosen = Partial<Selection>;

export interface PictureActions {
  mark: (chosen: Chosen, marks: Marks) => void;
  /** Asks first. `count` is the number of pictures that would go. */
  remove: (chosen: Chosen, count: number) => Promise<void>;
  error: unknown;
}

export function usePictureActions(groundId: string, onDone?: () => void): PictureActions {
  const { t } = useTranslation(["cameras", "common"]);
  const params = { id: groundId };
  const { mutate, error } = useMutation({
    mutationFn: (call: () => Promise<unknown>) => call(),
    onSuccess() {
      onDone?.();
      void invalidate(...cameraPaths(groundId));
    },
  });

  function mark(chosen: Chosen, marks: Marks): void {
    mutate(async () => {
      await api.call(markCameraMedia, { params, body: { ...chosen, ...marks } });
      if (!marks.empty) return;
      const onPress = () => mark(chosen, { empty: false });
      toast(t("marks.hidden"), { action: { label: t("undo"), onPress } });
    });
  }

  async function remove(body: Chosen, count: number): Promise<void> {
    const question = { title: t("remove.title", { count }), message: t("remove.message") };
    if (await confirm({ ...question, confirmLabel: t("common:delete"), danger: true })) {
      mutate(() => api.call(deleteCameraMedia, { params, body }));
    }
  }

  return { mark, remove, error };
}
