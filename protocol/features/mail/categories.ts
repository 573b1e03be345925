import { z } from 'zod';
import { defineEndpoint } from '../../core/contract';
import { idSchema } from '../../core/ids';
import { foldForSearch } from '../../core/search';
import { lineSchema } from '../../core/text';
import { senderRuleSchema } from './address';
import { categorySchema, FOLDER_NAMES, MAX_CATEGORY_CHARACTERS, MAX_SENDER_RULES, overviewSchema } from './model';

const folderNames = Object.values(FOLDER_NAMES).flatMap((names) => Object.values(names).map(foldForSearch));

export const categoryNameSchema = lineSchema(MAX_CATEGORY_CHARACTERS).refine(
  (name) => !folderNames.includes(foldForSearch(name)),
  'folder_name',
);
export const senderRulesSchema = z.array(senderRuleSchema).max(MAX_SENDER_RULES, 'too_long');

export const listCategoriesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/mail/categories',
  summary: 'List the categories, with the unread counts',
  access: 'user',
  input: z.object({}),
  reply: overviewSchema,
});

export const createCategoryEndpoint = defineEndpoint({
  method: 'POST',
  path: '/mail/categories',
  summary: 'Create a category. Its rules also sort the mail that is in the inbox',
  access: 'user',
  status: 201,
  input: z.object({ name: categoryNameSchema, senderRules: senderRulesSchema.default([]) }),
  reply: categorySchema,
});

export const changeCategoryEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/mail/categories/:id',
  summary: 'Rename a category, or replace its rules. New rules also sort the mail that is in the inbox',
  access: 'user',
  input: z.object({
    id: idSchema,
    name: categoryNameSchema.optional(),
    senderRules: senderRulesSchema.optional(),
    /** Sorts again the mail that the removed rules put here. */
    sortAgain: z.boolean().optional(),
  }),
  reply: categorySchema,
});
export type CategoryChange = z.infer<typeof changeCategoryEndpoint.input>;

export const deleteCategoryEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/mail/categories/:id',
  summary: 'Delete a category. Its mail is sorted as new mail is',
  access: 'user',
  input: z.object({ id: idSchema }),
  reply: z.object({}),
});
