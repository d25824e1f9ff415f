export { OpenLiveHunt as default } from "../../../src/components/live/OpenLiveHunt";
