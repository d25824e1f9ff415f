import type { OutboxItem, OutboxStorage } from "./item";

/** One account's items, in order: in memory for the screens, and under a key each on the device. */
export class Shelf {
  items: readonly OutboxItem[] = [];
  private writes: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: OutboxStorage,
    private readonly prefix: string,
    private readonly onChange: (items: readonly OutboxItem[]) => void,
  ) {}

  async load(): Promise<void> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
    const stored = (await this.storage.multiGet(keys)).flatMap(([, text]) => parse(text));
    this.show(stored.sort((a, b) => a.order - b.order));
  }

  find(id: string): OutboxItem | undefined {
    return this.items.find((item) => item.id === id);
  }

  /** Rejects, and shows nothing, if the device cannot store the item. */
  add(fields: Pick<OutboxItem, "kind" | "payload" | "files">): Promise<OutboxItem> {
    return this.inTurn(async () => {
      const order = Math.max(Date.now(), (this.items.at(-1)?.order ?? 0) + 1);
      // The random part keeps apart two browser tabs, which share the storage.
      const id = `${order}-${Math.random().toString(36).slice(2, 10)}`;
      const item = { ...fields, id, order, queuedAt: new Date().toISOString() };
      await this.storage.setItem(this.prefix + id, JSON.stringify(item));
      this.show([...this.items, item]);
      return item;
    });
  }

  /** Does nothing if the item has left meanwhile. */
  change(id: string, changes: (item: OutboxItem) => Partial<OutboxItem>): Promise<void> {
    return this.inTurn(async () => {
      const item = this.find(id);
      if (!item) return;
      const changed = { ...item, ...changes(item) };
      await this.storage.setItem(this.prefix + id, JSON.stringify(changed));
      this.show(this.items.map((other) => (other === item ? changed : other)));
    });
  }

  remove(id: string): Promise<void> {
    return this.inTurn(async () => {
      await this.storage.removeItem(this.prefix + id);
      this.show(this.items.filter((item) => item.id !== id));
    });
  }

  /** Resolves once every write begun so far has ended. */
  settled(): Promise<unknown> {
    return this.writes;
  }

  private inTurn<Result>(write: () => Promise<Result>): Promise<Result> {
    const result = this.writes.then(write);
    this.writes = result.catch(() => undefined);
    return result;
  }

  private show(items: readonly OutboxItem[]): void {
    this.items = items;
    this.onChange(items);
  }
}

/** One damaged entry must not keep the others from being sent. */
function parse(text: string | null): OutboxItem[] {
  try {
    const item = JSON.parse(text ?? "") as OutboxItem;
    return item.id && item.files ? [item] : [];
  } catch {
    return [];
  }
}
