export { EditHuntScreen as default } from "../../../src/components/hunts/EditHuntScreen";
