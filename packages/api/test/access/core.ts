import { randomUUID } from "node:crypto";
import * as auth from "@hgm/shared/api/auth";
import * as grounds from "@hgm/shared/api/grounds";
import * as hunts from "@hgm/shared/api/hunts";
import * as members from "@hgm/shared/api/members";
import * as notices from "@hgm/shared/api/notices";
import { fixEvent, joinEvent, leaveEvent } from "@hgm/shared/realtime/hunt";
import { turnEvent } from "@hgm/shared/realtime/turn";
import { ADMINS, ANYONE, call, MEMBERS, send, type Scene } from "../support/access-table";
import {
  BOUNDARY,
  box,
  CENTRE,
  fixAt,
  newGround,
  newPlannedHunt,
  PASSWORD,
} from "../support/people";

const onGround = ({ ground }: Scene) => ({ params: { id: ground.id } });
const onHunt = ({ hunt }: Scene) => ({ params: { id: hunt.id } });
const onMember = ({ ground, member }: Scene) => ({ params: { id: ground.id, userId: member.id } });
const onPlannedHunt = async ({ admin, member, ground }: Scene) => ({
  params: { id: (await newPlannedHunt(admin, ground.id, [member])).id },
});
const area = { kind: "subarea", name: "North", geometry: box(15, 60.5, 15.01, 60.51) } as const;
const pin = { kind: "stand", name: "1", ...CENTRE } as const;

const onArea = async (scene: Scene) => ({
  params: {
    id: scene.ground.id,
    areaId: (await scene.admin.call(grounds.createArea, { ...onGround(scene), body: area })).id,
  },
});
const onPin = async (scene: Scene) => ({
  params: {
    id: scene.ground.id,
    pinId: (await scene.admin.call(grounds.createPin, { ...onGround(scene), body: pin })).id,
  },
});
const onInvite = async (scene: Scene) => ({
  params: {
    id: scene.ground.id,
    code: (await scene.admin.call(members.createInvite, { ...onGround(scene), body: {} })).code,
  },
});

export const rows = [
  call(auth.signUp, ANYONE, () => ({
    body: { email: `${randomUUID()}@example.org`, password: PASSWORD },
  })),
  call(auth.logIn, ANYONE, ({ caller }) => ({
    body: { email: caller.user.email, password: PASSWORD },
  })),
  call(auth.refreshSession, ANYONE, ({ caller }) => ({
    body: { refreshToken: caller.refreshToken },
  })),
  call(auth.logOut, ANYONE, ({ caller }) => ({ body: { refreshToken: caller.refreshToken } })),
  call(auth.getMe, ANYONE),
  call(auth.updateMe, ANYONE, () => ({ body: { displayName: "Nils" } })),
  call(auth.getHealth, ANYONE),
  call(auth.getConfig, ANYONE),

  call(grounds.listGrounds, ANYONE),
  call(grounds.createGround, ANYONE, () => ({ body: { name: "New", boundary: BOUNDARY } })),
  call(grounds.getGround, MEMBERS, onGround),
  call(grounds.updateGround, ADMINS, (scene) => ({
    ...onGround(scene),
    body: { name: "Renamed" },
  })),
  call(grounds.deleteGround, ADMINS, async ({ admin, member }) => ({
    params: { id: (await newGround(admin, [member])).id },
  })),
  call(grounds.createArea, ADMINS, (scene) => ({ ...onGround(scene), body: area })),
  call(grounds.updateArea, ADMINS, async (scene) => ({
    ...(await onArea(scene)),
    body: { name: "South" },
  })),
  call(grounds.deleteArea, ADMINS, onArea),
  call(grounds.createPin, ADMINS, (scene) => ({ ...onGround(scene), body: pin })),
  call(grounds.updatePin, ADMINS, async (scene) => ({
    ...(await onPin(scene)),
    body: { name: "2" },
  })),
  call(grounds.deletePin, ADMINS, onPin),

  call(members.listMembers, MEMBERS, onGround),
  call(members.setMemberRole, ADMINS, (scene) => ({
    ...onMember(scene),
    body: { role: "admin" as const },
  })),
  call(members.removeMember, ADMINS, (scene) => ({
    params: {
      id: scene.ground.id,
      userId: scene.caller === scene.member ? scene.admin.id : scene.member.id,
    },
  })),
  call(members.createInvite, ADMINS, (scene) => ({ ...onGround(scene), body: {} })),
  call(members.listInvites, MEMBERS, onGround),
  call(members.revokeInvite, [404, 404, "ok"], onInvite),
  call(members.acceptInvite, ANYONE, onInvite),

  call(hunts.listHunts, ANYONE),
  call(hunts.createHunt, MEMBERS, ({ hunt }) => ({ body: { ...hunt, participants: [] } })),
  call(hunts.getHunt, MEMBERS, onHunt),
  call(hunts.updateHunt, ADMINS, (scene) => ({ ...onHunt(scene), body: { title: "Evening" } })),
  call(hunts.placeParticipant, ADMINS, ({ hunt, member }) => ({
    params: { id: hunt.id, userId: member.id },
    body: {},
  })),
  call(hunts.removeParticipant, ADMINS, ({ hunt, member }) => ({
    params: { id: hunt.id, userId: member.id },
  })),
  call(hunts.handOverLead, ADMINS, (scene) => ({
    ...onHunt(scene),
    body: { userId: scene.member.id },
  })),
  call(hunts.setParticipation, MEMBERS, (scene) => ({
    ...onHunt(scene),
    body: { sharing: false },
  })),
  call(hunts.startHunt, ADMINS, onPlannedHunt),
  call(hunts.endHunt, ADMINS, onHunt),
  call(hunts.cancelHunt, ADMINS, onPlannedHunt),
  call(hunts.uploadFixes, MEMBERS, (scene) => ({ ...onHunt(scene), body: { fixes: [fixAt()] } })),
  call(hunts.listPositions, MEMBERS, onHunt),

  call(notices.listNotices, ANYONE),
  call(notices.markNoticesSeen, ANYONE, () => ({ body: { ids: [randomUUID()] } })),

  send(joinEvent, MEMBERS, ({ hunt }) => ({ huntId: hunt.id })),
  send(joinEvent, MEMBERS, ({ ground }) => ({ groundId: ground.id })),
  send(turnEvent, ANYONE, () => ({})),
  send(leaveEvent, ANYONE, ({ hunt }) => ({ huntId: hunt.id })),
  send(fixEvent, MEMBERS, ({ hunt }) => ({ huntId: hunt.id, ...fixAt() })),
];
