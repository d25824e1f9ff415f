import { accountFeature } from "./account";
import { billingFeature } from "./billing";
import { camerasFeature } from "./cameras";
import { chatFeature } from "./chat";
import { coreFeature } from "./core";
import { diaryFeature } from "./diary";
import { documentsFeature } from "./documents";
import { dogsFeature } from "./dogs";
import { gpxFeature } from "./gpx";
import { layersFeature } from "./layers";
import { leadingFeature } from "./leading";
import { liveFeature } from "./live";
import { mediaFeature } from "./media";
import { reportsFeature } from "./reports";
import { watchFeature } from "./watch";
import { weatherFeature } from "./weather";
import type { Feature } from "./feature";

export const ALL_FEATURES: readonly Feature[] = [
  coreFeature,
  accountFeature,
  gpxFeature,
  layersFeature,
  liveFeature,
  weatherFeature,
  leadingFeature,
  mediaFeature,
  chatFeature,
  reportsFeature,
  diaryFeature,
  documentsFeature,
  dogsFeature,
  billingFeature,
  watchFeature,
  camerasFeature,
];
