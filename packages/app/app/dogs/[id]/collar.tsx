export { PairingScreen as default } from "../../../src/components/dogs/PairingScreen";
