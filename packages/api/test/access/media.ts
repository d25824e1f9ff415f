import { downloadFile, getMediaLink, uploadMedia } from "@hgm/shared/api/media";
import { ANYONE, call, type Scene } from "../support/access-table";
import { TINY_PDF } from "../support/media-files";

const membersUpload = async ({ member }: Scene) => ({
  params: { key: (await member.call(uploadMedia, { body: TINY_PDF })).key },
});

export const rows = [
  call(uploadMedia, ANYONE, () => ({ body: TINY_PDF })),
  call(getMediaLink, [404, "ok", 404], membersUpload),
  call(downloadFile, ANYONE, async (scene) => {
    const { url } = await scene.member.call(getMediaLink, await membersUpload(scene));
    return { params: { token: url.split("/").at(-1)! } };
  }),
];
