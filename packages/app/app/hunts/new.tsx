export { NewHuntScreen as default } from "../../src/components/hunts/NewHuntScreen";
