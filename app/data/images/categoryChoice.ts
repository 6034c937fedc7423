import { z } from 'zod';

/** The ids of the categories whose images are kept offline. `all` includes those of later updates. */
export const categoryChoiceSchema = z.union([z.literal('all'), z.array(z.string())]);
export type CategoryChoice = z.infer<typeof categoryChoiceSchema>;

export function isChosen(choice: CategoryChoice, categoryId: string): boolean {
  return choice === 'all' || choice.includes(categoryId);
}

export function isChoiceEmpty(choice: CategoryChoice): boolean {
  return choice !== 'all' && choice.length === 0;
}

/** `categoryCount` is the number of categories that have images. */
export function createChoice(chosenIds: string[], categoryCount: number): CategoryChoice {
  return chosenIds.length > 0 && chosenIds.length === categoryCount ? 'all' : chosenIds;
}
