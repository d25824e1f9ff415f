export { InviteLinkScreen as default } from "../../../src/components/members/InviteLinkScreen";
