export { readFileTile as default } from "../services/layers/geopackage";
