/** A seeded generator (Park–Miller), so that every load of the demo tells the same story. */
export class Random {
  constructor(private state: number) {}

  nextNumber(minimum: number, maximum: number): number {
    this.state = (this.state * 48_271) % 2_147_483_647;
    return minimum + (this.state / 2_147_483_647) * (maximum - minimum);
  }

  nextInteger(minimum: number, maximum: number): number {
    return Math.floor(this.nextNumber(minimum, maximum + 1));
  }

  /** Returns `value` moved up or down by at most the fraction `spread`. */
  varyValue(value: number, spread: number): number {
    return value * this.nextNumber(1 - spread, 1 + spread);
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.nextInteger(0, items.length - 1)];
  }
}
