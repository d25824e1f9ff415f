export { WatchScreen as default } from "../src/components/watch/WatchScreen";
