export { MembersScreen as default } from "../../../src/components/members/MembersScreen";
