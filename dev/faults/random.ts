import { createHash } from 'node:crypto';

export interface Weighted {
  weight: number;
}

/** The same seed always gives the same choices. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: number) {}

  /** Both bounds are inclusive. */
  drawInteger(minimum: number, maximum: number): number {
    const hash = createHash('sha256').update(`${this.seed}:${this.drawCount++}`).digest();
    return minimum + (hash.readUIntBE(0, 6) % (maximum - minimum + 1));
  }

  drawChance(probability: number): boolean {
    return this.drawInteger(0, 999) < probability * 1000;
  }

  drawDecimal(maximum: number, decimals: number): string {
    const scale = 10 ** decimals;
    return (this.drawInteger(1, maximum * scale) / scale).toFixed(decimals);
  }

  pick<Item>(items: readonly Item[]): Item {
    const item = items[this.drawInteger(0, items.length - 1)];
    if (item === undefined) throw new Error('items must not be empty');
    return item;
  }

  pickWeighted<Item extends Weighted>(itemsByName: Record<string, Item>): [string, Item] {
    const entries = Object.entries(itemsByName);
    return this.pick(entries.flatMap((entry) => Array<typeof entry>(entry[1].weight).fill(entry)));
  }
}
