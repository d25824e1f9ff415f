import common from "./common.json";
import auth from "./auth.json";
import grounds from "./grounds.json";
import hunts from "./hunts.json";
import account from "./account.json";
import map from "./map.json";
import layers from "./layers.json";
import live from "./live.json";
import weather from "./weather.json";
import leading from "./leading.json";
import chat from "./chat.json";
import reports from "./reports.json";
import diary from "./diary.json";
import documents from "./documents.json";
import dogs from "./dogs.json";
import watch from "./watch.json";
import cameras from "./cameras.json";

export default {
  common,
  auth,
  grounds,
  hunts,
  account,
  map,
  layers,
  live,
  weather,
  leading,
  chat,
  reports,
  diary,
  documents,
  dogs,
  watch,
  cameras,
};
