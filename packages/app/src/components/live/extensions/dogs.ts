import { CollarReadiness, DogCardDetail, DogMenuRows, usePartyDogs } from "../../dogs/LiveDogs";
import type { LiveExtension } from "../extension";

export const dogsExtension: LiveExtension = {
  useDogs: usePartyDogs,
  CardDetail: DogCardDetail,
  MenuRows: DogMenuRows,
  Readiness: CollarReadiness,
};
