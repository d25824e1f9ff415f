export { AlarmsScreen as default } from "../src/components/leading/AlarmsScreen";
