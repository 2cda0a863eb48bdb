import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Dice {
  /** Both ends included. */
  between(least: number, most: number): number;
  chance(percent: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
}

/** The same seed gives the same throws. */
export function seededDice(seed: number): Dice {
  const generator = mersenne(seed);
  const between = (least: number, most: number) => uniformInt(generator, least, most);
  return {
    between,
    chance: (percent) => between(1, 100) <= percent,
    pick: (items) => inTurn(items, between(0, items.length - 1)),
  };
}

/** Goes round a list that is not empty. */
export const inTurn = <Item>(items: readonly Item[], turn: number): Item =>
  items[turn % items.length] as Item;
