import { z } from 'zod';

import { MODEL_SIDE_MULTIPLE } from './model-dimensions';

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const nameSchema = z.string().min(1);

/** The environment variables of the AI tools; docs/ai.md describes each. */
export const aiEnvironmentSchema = z.object({
  AI_BASE_URL: httpUrlSchema.optional(),
  AI_API_KEY: nameSchema.optional(),
  AI_MODEL: nameSchema.optional(),
  AI_EDIT_MODEL: nameSchema.optional(),
  AI_IMAGE_SIDE: z.coerce.number().int().min(256).max(2048).multipleOf(MODEL_SIDE_MULTIPLE).default(1024),
  AI_MODERATION_BASE_URL: httpUrlSchema.optional(),
  AI_MODERATION_API_KEY: nameSchema.optional(),
  AI_MODERATION_MODEL: nameSchema.optional(),
});

export type AiEnvironment = z.infer<typeof aiEnvironmentSchema>;
