export { HuntTab as default } from "../../src/components/live/HuntTab";
