import { CollarReadiness, DogCardDetail, DogMenuRows, usePartyDogs } from "../../dogs/LiveDogs";
import { UnseenDogs } from "../../dogs/UnseenDogs";
import type { LiveExtension } from "../extension";

export const dogsExtension: LiveExtension = {
  useDogs: usePartyDogs,
  Banners: UnseenDogs,
  CardDetail: DogCardDetail,
  MenuRows: DogMenuRows,
  Readiness: CollarReadiness,
};
