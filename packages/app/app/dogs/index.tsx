export { DogsScreen as default } from "../../src/components/dogs/DogsScreen";
