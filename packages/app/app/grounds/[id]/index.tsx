export { GroundScreen as default } from "../../../src/components/grounds/GroundScreen";
