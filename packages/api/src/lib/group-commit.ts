export interface GroupCommit<Row> {
  /** Resolves once the rows are written, which begins within `waitMs`. */
  add(rows: readonly Row[], waitMs?: number): Promise<void>;
  /** Resolves once all that was added so far has been written or has failed. */
  flush(): Promise<void>;
}

interface Group<Row> {
  rows: Row[];
  dueAt: number;
  timer?: NodeJS.Timeout;
  release(): void;
  written: Promise<void>;
}

/** Lets many callers share one statement and one sync to disk. Writes never overlap. */
export function groupCommit<Row>(write: (rows: Row[]) => Promise<unknown>): GroupCommit<Row> {
  let open: Group<Row> | undefined;
  let last: Promise<unknown> = Promise.resolve();

  function openGroup(): Group<Row> {
    let release = (): void => {};
    const due = new Promise<void>((resolve) => (release = resolve));
    const rows: Row[] = [];
    const written = Promise.all([due, last]).then(async () => {
      clearTimeout(open?.timer);
      open = undefined;
      await write(rows);
    });
    last = written.catch(() => {});
    return { rows, dueAt: Infinity, release, written };
  }

  return {
    add(rows, waitMs = 20) {
      const group = (open ??= openGroup());
      for (const row of rows) group.rows.push(row);
      const dueAt = performance.now() + waitMs;
      if (dueAt < group.dueAt) {
        clearTimeout(group.timer);
        group.dueAt = dueAt;
        group.timer = setTimeout(group.release, waitMs);
      }
      return group.written;
    },
    async flush() {
      open?.release();
      await last;
    },
  };
}
