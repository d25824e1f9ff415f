import { z } from "zod";
import { doneSchema, pageOf, pageQuery } from "../schemas/common";
import {
  daysQuery,
  dogChangeSchema,
  dogDaySchema,
  dogSchema,
  dogTrackSchema,
  huntDogSchema,
  newDogSchema,
  readingsQuery,
  trackerReadingSchema,
  trackQuery,
} from "../schemas/dogs";
import { endpoint } from "./endpoint";

export const listDogs = endpoint({
  method: "get",
  path: "/dogs",
  summary: "List the caller's dogs",
  query: pageQuery,
  reply: pageOf(dogSchema),
});

export const createDog = endpoint({
  method: "post",
  path: "/dogs",
  summary: "Add a dog",
  body: newDogSchema,
  reply: dogSchema,
  status: 201,
});

export const getDog = endpoint({
  method: "get",
  path: "/dogs/:id",
  summary: "Read a dog with its newest status",
  reply: dogSchema,
});

export const updateDog = endpoint({
  method: "patch",
  path: "/dogs/:id",
  summary: "Change a dog's name, colour or photo",
  body: dogChangeSchema,
  reply: dogSchema,
});

export const deleteDog = endpoint({
  method: "delete",
  path: "/dogs/:id",
  summary: "Delete a dog and its readings, and free its collar",
  reply: doneSchema,
});

export const followDog = endpoint({
  method: "post",
  path: "/dogs/:id/follow",
  summary: "Speed up the collar and get `dog:status` events, for the next two minutes",
  reply: z.object({ until: z.string() }),
});

export const listDogReadings = endpoint({
  method: "get",
  path: "/dogs/:id/readings",
  summary: "List a dog's readings, oldest first",
  query: readingsQuery,
  reply: pageOf(trackerReadingSchema),
});

export const listDogDays = endpoint({
  method: "get",
  path: "/dogs/:id/days",
  summary: "List the days on which a dog has readings, newest first",
  query: daysQuery,
  reply: pageOf(dogDaySchema),
});

export const getDogTrack = endpoint({
  method: "get",
  path: "/dogs/:id/track",
  summary: "Read up to a day of a dog's track, with distance and barking",
  query: trackQuery,
  reply: dogTrackSchema,
});

export const exportDogTrack = endpoint({
  method: "get",
  path: "/dogs/:id/gpx",
  summary: "Export up to a day of a dog's track as GPX",
  query: trackQuery,
  download: "application/gpx+xml",
});

export const listHuntDogs = endpoint({
  method: "get",
  path: "/hunts/:id/dogs",
  summary: "List the dogs in a hunt, with their status while it is live",
  reply: pageOf(huntDogSchema),
});
