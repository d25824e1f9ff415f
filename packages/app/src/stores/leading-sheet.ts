import { create } from "zustand";
import { closeSheet } from "./live-view";

export type LeadingSheet =
  | { name: "alarm" | "roll" | "guests" }
  /** `fromRoll` leads back to the roll call, for a leader who goes down the list. */
  | { name: "hunter"; userId: string; fromRoll?: boolean };

export const useLeadingSheet = create<{ open: LeadingSheet | null }>(() => ({ open: null }));

export function openLeadingSheet(open: LeadingSheet): void {
  closeSheet();
  useLeadingSheet.setState({ open });
}

export function closeLeadingSheet(): void {
  useLeadingSheet.setState({ open: null });
}
