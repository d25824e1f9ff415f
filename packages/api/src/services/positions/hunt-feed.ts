import { newRoster, writeFixBatch, type Roster } from "@hgm/shared/realtime/fix-batch";
import { admitFix, type FixGate } from "@hgm/shared/rules/fix-quality";
import { TRAIL_MS, type SubjectFix } from "@hgm/shared/schemas/fix";
import type { Clock } from "../../context";
import { lastBeat, msUntilBeat } from "../../lib/beat";

const BATCH_EVERY_MS = 1000;
/** A fix a second for the length of a trail. */
const MAX_TRAIL_FIXES = TRAIL_MS / 1000;

interface Subject extends FixGate<SubjectFix> {
  /** A dog's recent fixes, in time order. */
  trail: SubjectFix[];
}

/** Where one hunt's subjects are, and the batches that tell this server's sockets so. */
export class HuntFeed {
  private readonly subjects = new Map<string, Subject>();
  private readonly roster: Roster;
  private unsent: SubjectFix[] = [];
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
    if (!this.subjects.has(subjectId)) this.subjects.set(subjectId, { trail: [] });
  }

  remove(subjectId: string): void {
    this.subjects.delete(subjectId);
    this.unsent = this.unsent.filter((fix) => fix.subjectId !== subjectId);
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
    if (fix.subjectType === "dog" && this.extendTrail(subject, fix)) {
      this.unsent.push(fix);
    } else if (isNewest) {
      const index = this.unsent.findIndex((other) => other.subjectId === fix.subjectId);
      this.unsent[index < 0 ? this.unsent.length : index] = fix;
    } else return;
    this.timer ??= setTimeout(
      () => this.flush(),
      msUntilBeat(this.sentAt + BATCH_EVERY_MS),
    ).unref();
  }

  private extendTrail({ trail }: Subject, fix: SubjectFix): boolean {
    const from = this.clock.now() - TRAIL_MS;
    while (trail[0] && trail[0].at < from) trail.shift();
    const before = trail.findLastIndex((other) => other.at <= fix.at);
    if (fix.at < from || trail[before]?.at === fix.at) return false;
    trail.splice(before + 1, 0, fix);
    if (trail.length > MAX_TRAIL_FIXES) trail.shift();
    return true;
  }

  private flush(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    if (this.unsent.length === 0) return;
    this.sentAt = lastBeat();
    this.send(writeFixBatch(this.roster, this.unsent, this.clock.now()));
    this.unsent = [];
  }

  positions(): SubjectFix[] {
    return [...this.subjects.values()].flatMap((subject) => subject.newest ?? []);
  }

  /** The batch for a socket that is about to join: the whole roster, and all that is on the map. */
  opening(): string {
    // Those who have joined must get each new slot first, or their rosters would differ from this.
    const isNew = (fix: SubjectFix): boolean =>
      !this.roster.slots.some((slot) => slot.subjectId === fix.subjectId);
    if (this.unsent.some(isNew)) this.flush();
    const now = this.clock.now();
    const fixes = [...this.subjects.values()].flatMap(({ newest, trail }) =>
      newest ? [...trail.filter((fix) => fix !== newest && fix.at >= now - TRAIL_MS), newest] : [],
    );
    return writeFixBatch(this.roster, fixes, now, 0);
  }
}
