import type { Hunt } from "@hgm/shared/schemas/hunt";
import type { Notice } from "@hgm/shared/schemas/notice";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import type { OperatorCommand } from "../cli/command";
import type { Context } from "../context";
import type { Route } from "../http/route";
import type { Job } from "../jobs/job-runner";
import type { HuntStatePart, SocketHandler } from "../realtime/handler";

/** What one domain adds to the server. The core calls these and knows no domain by name. */
export interface Feature {
  routes?: Route[];
  sockets?: SocketHandler[];
  /** Fields of the acknowledgement of `join {huntId}`. */
  huntState?: HuntStatePart[];
  jobs?: Job[];
  commands?: OperatorCommand[];
  /** Columns that hold the key of an uploaded file, each with who may see such a file. */
  mediaOwners?: {
    column: AnyPgColumn;
    mayView(ctx: Context, userId: string, key: string): Promise<boolean>;
  }[];
  /** For files that a feature stores itself: the stored file's key, if the user may see it. */
  mediaLookups?: ((ctx: Context, userId: string, key: string) => Promise<string | null>)[];
  /** Made by `featureSettings`. */
  settings?: (ctx: Context) => unknown;
  /** Opens listeners and subscribes to the bus when the server starts. Close with `ctx.onStop`. */
  start?(ctx: Context): unknown;

  // Each of the following runs inside the transaction of what it tells of.

  /** A hunt was started, ended or cancelled. */
  huntStepped?(ctx: Context, hunt: Hunt): Promise<unknown>;
  /** A live hunt goes on in a new one with the same party. Both are live until this has run. */
  huntContinued?(ctx: Context, from: Hunt, to: Hunt): Promise<unknown>;
  /** A participant switched sharing off, on a phone that had not heard of the hunt's end. */
  sharingStoppedLate?(ctx: Context, hunt: Hunt, userId: string): Promise<unknown>;
  /** A participant was given another stand, or has lost theirs. */
  standChanged?(ctx: Context, hunt: Hunt, userId: string, standId: string | null): Promise<unknown>;
  /** `hunt` is as it was before. */
  leadHandedOver?(ctx: Context, hunt: Hunt, heirId: string): Promise<unknown>;
  /** A participant chose which dogs to bring. Declining a hunt brings none. */
  dogsChosen?(ctx: Context, hunt: Hunt, userId: string, dogIds: string[]): Promise<unknown>;
  /** A device of the user has raised these notices. */
  noticesSeen?(ctx: Context, userId: string, notices: Notice[]): Promise<unknown>;
  /** A user has another name, which caches may hold. */
  userRenamed?(ctx: Context, userId: string): Promise<unknown>;
  /** Before a ground's rows go, for what a cascade does not reach. */
  groundDeleted?(ctx: Context, groundId: string): Promise<unknown>;
  /** Before a user's row goes, for what a cascade does not reach. */
  eraseUser?(ctx: Context, userId: string): Promise<unknown>;

  /** The ids of the dogs on a live hunt's map. Call `announceHunt` when they change. */
  huntDogs?(ctx: Context, huntId: string): Promise<string[]>;
  /** Sections of "export my data", by name. One that can be large is given as `JsonPieces`. */
  exportUser?(ctx: Context, userId: string): Promise<Record<string, unknown>>;
}
