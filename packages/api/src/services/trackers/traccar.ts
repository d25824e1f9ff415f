import { inOrder, type Reading } from "@hgm/shared/dogs/reading";
import { z } from "zod";
import { parseInput } from "../../lib/refusal";
import {
  isValid,
  lenient,
  number,
  percentage,
  spotOf,
  textOrNumber,
  timeOf,
  wholeBarks,
  type TrackerReport,
} from "./report";

const forwarding = z.object({
  device: z.object({ uniqueId: textOrNumber }),
  position: z.object({
    deviceTime: textOrNumber.nullish(),
    fixTime: textOrNumber,
    valid: z.unknown().optional(),
    latitude: number,
    longitude: number,
    accuracy: number,
    // `battery`, beside `batteryLevel`, is in volts.
    attributes: lenient(z.object({ batteryLevel: number, barkCount: number })),
  }),
});

/**
 * Traccar's JSON forwarding. A message without a fix comes with the previous position and its old
 * `fixTime`, so the position and the rest are two readings, each at its own time.
 */
export function readTraccarForwarding(body: unknown, now: number): TrackerReport {
  const { device, position } = parseInput(forwarding, body);
  const { fixTime, deviceTime, attributes } = position;
  const readings: Reading[] = [
    {
      at: timeOf(deviceTime ?? fixTime, "position.deviceTime", now),
      spot: null,
      batteryPct: percentage(attributes?.batteryLevel),
      barks: wholeBarks(attributes?.barkCount),
    },
  ];
  const spot = spotOf(position.latitude, position.longitude, position.accuracy);
  if (spot && isValid(position.valid)) {
    readings.push({
      at: timeOf(fixTime, "position.fixTime", now),
      spot,
      batteryPct: null,
      barks: null,
    });
  }
  return { serial: device.uniqueId, readings: inOrder(readings), form: "traccar" };
}
