export { DogDayScreen as default } from "../../../src/components/dogs/DogDayScreen";
