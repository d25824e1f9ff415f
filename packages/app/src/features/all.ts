import { accountFeature } from "./account";
import { camerasFeature } from "./cameras";
import { chatFeature } from "./chat";
import { diaryFeature } from "./diary";
import { documentsFeature } from "./documents";
import { dogsFeature } from "./dogs";
import { groundsFeature } from "./grounds";
import { huntsFeature } from "./hunts";
import { layersFeature } from "./layers";
import { leadingFeature } from "./leading";
import { liveFeature } from "./live";
import { mapFeature } from "./map";
import { reportsFeature } from "./reports";
import { watchFeature } from "./watch";
import { weatherFeature } from "./weather";
import type { AppFeature } from "./feature";

/** In the order in which their links and sections are shown. */
export const FEATURES: AppFeature[] = [
  groundsFeature,
  huntsFeature,
  liveFeature,
  leadingFeature,
  chatFeature,
  reportsFeature,
  mapFeature,
  layersFeature,
  weatherFeature,
  camerasFeature,
  dogsFeature,
  diaryFeature,
  documentsFeature,
  watchFeature,
  accountFeature,
];
