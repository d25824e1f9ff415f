export { FindDogScreen as default } from "../../../src/components/dogs/FindDogScreen";
