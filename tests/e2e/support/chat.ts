import { randomUUID } from "node:crypto";
import { listHuntMessages, postMessage } from "@hgm/shared/api/chat";
import type { MessageInput } from "@hgm/shared/schemas/chat";
import type { Page } from "@playwright/test";
import type { Person } from "./world";

export const teamChat = (hunt: { id: string }) => `/chat/hunt_${hunt.id}`;

export function say(person: Person, hunt: { id: string }, words: Partial<MessageInput>) {
  return person.call(postMessage, {
    body: { id: randomUUID(), huntId: hunt.id, kind: "text", ...words },
  });
}

export async function stored(person: Person, hunt: { id: string }) {
  return (await person.call(listHuntMessages, { params: { id: hunt.id } })).items;
}

export async function write(page: Page, text: string) {
  await page.getByTestId("chat-input").fill(text);
  await page.getByTestId("chat-send").click();
}

/** From the top of the screen down. The list is inverted, so its elements come newest first. */
export async function shownTexts(page: Page) {
  return (await page.getByTestId("message-text").allTextContents()).reverse();
}
