export { PointScreen as default } from "../../../src/components/chat/PointScreen";
