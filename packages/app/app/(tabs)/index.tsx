export { GroundsScreen as default } from "../../src/components/grounds/GroundsScreen";
