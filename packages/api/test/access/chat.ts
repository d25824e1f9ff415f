import { randomUUID } from "node:crypto";
import * as chat from "@hgm/shared/api/chat";
import { threadIdOf } from "@hgm/shared/chat/thread-id";
import { sendMessageEvent } from "@hgm/shared/realtime/chat";
import { call, MEMBERS, send, type Scene } from "../support/access-table";

const hello = ({ hunt }: Scene) =>
  ({ id: randomUUID(), huntId: hunt.id, kind: "text", text: "Hello" }) as const;
const onTeam = ({ hunt, admin }: Scene) => ({
  params: { thread: threadIdOf({ type: "hunt", id: hunt.id }, admin.id) },
});

export const rows = [
  send(sendMessageEvent, ["not_found", "ok", "ok"], hello),
  call(chat.postMessage, MEMBERS, (scene) => ({ body: hello(scene) })),
  call(chat.listHuntMessages, MEMBERS, ({ hunt }) => ({ params: { id: hunt.id } })),
  call(chat.listGroundMessages, MEMBERS, ({ ground }) => ({ params: { id: ground.id } })),
  call(chat.listThreads, MEMBERS, ({ hunt }) => ({ query: { huntId: hunt.id } })),
  call(chat.getThreadHistory, MEMBERS, onTeam),
  call(chat.markThread, MEMBERS, (scene) => ({ ...onTeam(scene), body: { receivedSeq: 1 } })),
];
