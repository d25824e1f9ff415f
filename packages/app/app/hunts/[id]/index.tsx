export { HuntScreen as default } from "../../../src/components/hunts/HuntScreen";
