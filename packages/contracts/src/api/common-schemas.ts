import { array, object, string, type AnyObject, type ISchema, type ObjectSchema } from 'yup';

import { createTextSchema, uuidSchema } from '../validation/fields';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const idParamsSchema = object({ id: uuidSchema.required() });

export const pageQuerySchema = object({ cursor: createTextSchema(1000) });

export function createPageSchema<Item>(
  itemSchema: ISchema<Item, AnyObject>,
): ObjectSchema<Page<Item>> {
  return object({ items: array(itemSchema).required(), nextCursor: string().nullable().defined() });
}
