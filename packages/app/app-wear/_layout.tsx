export { WearFrame as default } from "../src/components/watch/WearFrame";
