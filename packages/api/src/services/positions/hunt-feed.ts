import { newRoster, writeFixBatch, type Roster } from "@hgm/shared/realtime/fix-batch";
import { admitFix, type FixGate } from "@hgm/shared/rules/fix-quality";
import type { SubjectFix } from "@hgm/shared/schemas/fix";
import type { Clock } from "../../context";
import { lastBeat, msUntilBeat } from "../../lib/beat";
import { Trail } from "./trail";

const GATHER_MS = 1000;

interface Subject extends FixGate<SubjectFix> {
  /** Only a dog has one. */
  trail: Trail | undefined;
  /** Its fixes for the next batch: a dog's new stretch of trail, or else only the newest. */
  unsent: SubjectFix[];
}

/** Where one hunt's subjects are, and the batches that tell this server's sockets so. */
export class HuntFeed {
  private readonly subjects = new Map<string, Subject>();
  private readonly roster: Roster;
  private waiting: Subject[] = [];
  private timer?: NodeJS.Timeout;
  private sentAt = -Infinity;

  constructor(
    channel: number,
    private readonly clock: Clock,
    private readonly send: (batch: string) => void,
  ) {
    this.roster = newRoster(channel);
  }

  get subjectIds(): string[] {
    return [...this.subjects.keys()];
  }

  /** Only a subject that has been added gets onto the map. */
  add(subjectId: string): void {
    if (!this.subjects.has(subjectId))
      this.subjects.set(subjectId, {
        newest: undefined,
        doubted: undefined,
        trail: undefined,
        unsent: [],
      });
  }

  remove(subjectId: string): void {
    const gone = this.subjects.get(subjectId);
    this.subjects.delete(subjectId);
    this.waiting = this.waiting.filter((subject) => subject !== gone);
  }

  /** Judges a fix from a device, and shows it if it is good. Returns it as it is to be stored. */
  admit(fix: SubjectFix): SubjectFix | undefined {
    const subject = this.subjects.get(fix.subjectId);
    if (!subject) return undefined;
    const now = this.clock.now();
    const { newest } = subject;
    const verdict = admitFix(subject, fix, now);
    if (verdict !== "newest" && verdict !== "late") return undefined;
    subject.newest = newest;
    // A clock that runs a little ahead must not make later fixes look old, or this one young.
    const taken = fix.at > now ? { ...fix, at: Math.max(now, (newest?.at ?? 0) + 1) } : fix;
    this.show(taken);
    return taken;
  }

  /** Shows a fix that has been judged already, here or by another server. */
  show(fix: SubjectFix): void {
    const subject = this.subjects.get(fix.subjectId);
    if (!subject) return;
    const isNewest = !subject.newest || fix.at > subject.newest.at;
    if (isNewest) subject.newest = fix;
    const onTrail =
      fix.subjectType === "dog" && (subject.trail ??= new Trail()).add(fix, this.clock.now());
    if (!onTrail && !isNewest) return;
    if (subject.unsent.length === 0) this.waiting.push(subject);
    if (onTrail) subject.unsent.push(fix);
    else subject.unsent = [fix];
    this.timer ??= setTimeout(() => this.flush(), msUntilBeat(this.nextBatchAt())).unref();
  }

  /** A quiet hunt's fix goes at once. A busy one's waits for others, since the cost is in the writes. */
  private nextBatchAt(): number {
    const now = lastBeat();
    return now - this.sentAt < GATHER_MS ? now + GATHER_MS : now;
  }

  private flush(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    const fixes: SubjectFix[] = [];
    for (const subject of this.waiting.splice(0)) fixes.push(...subject.unsent.splice(0));
    if (fixes.length === 0) return;
    this.sentAt = lastBeat();
    this.send(writeFixBatch(this.roster, fixes, this.clock.now()));
  }

  positions(): SubjectFix[] {
    return [...this.subjects.values()].flatMap((subject) => subject.newest ?? []);
  }

  /** The batch for a socket that is about to join: the whole roster, and all that is on the map. */
  opening(): string {
    // Those who have joined must get each new slot first, or their rosters would differ from this.
    const isNew = ({ newest }: Subject): boolean => !this.roster.indexes.has(newest!.subjectId);
    if (this.waiting.some(isNew)) this.flush();
    const now = this.clock.now();
    return writeFixBatch(this.roster, this.onMap(now), now, 0);
  }

  private *onMap(now: number): Generator<SubjectFix> {
    for (const { newest, trail } of this.subjects.values()) {
      if (!newest) continue;
      if (trail) yield* trail.before(newest, now);
      yield newest;
    }
  }
}
