import { accountFeature } from "./account";
import { camerasFeature } from "./cameras";
import { chatFeature } from "./chat";
import { documentsFeature } from "./documents";
import { dogsFeature } from "./dogs";
import { groundsFeature } from "./grounds";
import { huntsFeature } from "./hunts";
import { layersFeature } from "./layers";
import { leadingFeature } from "./leading";
import { liveFeature } from "./live";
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
  reportsFeature,
  camerasFeature,
  chatFeature,
  layersFeature,
  weatherFeature,
  dogsFeature,
  documentsFeature,
  watchFeature,
  accountFeature,
];
