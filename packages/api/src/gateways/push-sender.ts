import type { Notice } from "@hgm/shared/schemas/notice";

export interface Push {
  userId: string;
  pushToken: string | null;
  notice: Notice;
}

/** Hands a notice to a push service. */
export interface PushSender {
  send(push: Push): Promise<void>;
}

const KEPT_SENDS = 1000;

/** The version without a vendor: it records its latest sends. The app gets them from the server. */
export class LocalPushSender implements PushSender {
  readonly sent: Push[] = [];

  async send(push: Push): Promise<void> {
    if (this.sent.push(push) > KEPT_SENDS) this.sent.shift();
  }
}
