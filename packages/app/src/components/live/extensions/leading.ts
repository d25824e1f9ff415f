import { AlarmReadiness } from "../../leading/AlarmReadiness";
import { CheckOut } from "../../leading/CheckOut";
import { LeadingBanners } from "../../leading/LeadingBanners";
import {
  AlarmButton,
  LeadingCard,
  LeadingMenuRows,
  LeadingSheets,
  PartyStatus,
  RollHeader,
  StatusChip,
} from "../../leading/LiveLeading";
import { useHelpLayer } from "../../leading/use-help-layer";
import type { LiveExtension } from "../extension";

export const leadingExtension: LiveExtension = {
  Action: AlarmButton,
  Chip: StatusChip,
  Banners: LeadingBanners,
  Sheets: LeadingSheets,
  MenuRows: LeadingMenuRows,
  PartyHeader: RollHeader,
  PartyRowDetail: PartyStatus,
  CardDetail: LeadingCard,
  EndDetail: CheckOut,
  Readiness: AlarmReadiness,
  useLayers: useHelpLayer,
};
