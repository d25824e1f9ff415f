export { FilmScreen as default } from "../../../src/components/film/FilmScreen";
