export { QueueScreen as default } from "../src/components/outbox/QueueScreen";
