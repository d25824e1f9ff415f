import type { Notice } from "../schemas/notice";
import type { ServerEvent } from "./contract";

export const noticeEvent: ServerEvent<Notice> = { name: "notice" };
