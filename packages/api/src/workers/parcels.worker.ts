export { readParcels as default } from "../services/parcels/readers";
