import { randomUUID } from "node:crypto";
import {
  acknowledgeAlarms,
  answerRollCall,
  closeAlarms,
  continueHunt,
  getLeadingState,
  raiseAlarm,
} from "@hgm/shared/api/leading";
import { ADMINS, call, MEMBERS, type Scene } from "../support/access-table";

const ceaseFire = ({ hunt }: Scene) => ({
  params: { id: hunt.id },
  body: { id: randomUUID(), kind: "ceaseFire" as const },
});

async function standingCeaseFire(scene: Scene) {
  const { params, body } = ceaseFire(scene);
  await scene.member.call(raiseAlarm, { params, body });
  return { params, body: { ids: [body.id] } };
}

export const rows = [
  call(getLeadingState, MEMBERS, ({ hunt }) => ({ params: { id: hunt.id } })),
  call(raiseAlarm, MEMBERS, ceaseFire),
  call(acknowledgeAlarms, MEMBERS, standingCeaseFire),
  call(closeAlarms, ADMINS, standingCeaseFire),
  call(answerRollCall, ADMINS, ({ hunt, admin }) => ({
    params: { id: hunt.id, userId: admin.id },
    body: { status: "done" as const },
  })),
  call(continueHunt, ADMINS, ({ hunt }) => ({ params: { id: hunt.id } })),
];
