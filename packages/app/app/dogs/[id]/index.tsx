export { DogScreen as default } from "../../../src/components/dogs/DogScreen";
