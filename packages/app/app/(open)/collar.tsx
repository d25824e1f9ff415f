export { CollarScreen as default } from "../../src/components/collar/CollarScreen";
