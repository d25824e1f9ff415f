export { WatchesScreen as default } from "../src/components/watch/WatchesScreen";
