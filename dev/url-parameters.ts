import { z } from 'zod';

const urlParametersSchema = z.object({
  library: z
    .enum(['sample', 'empty', 'large', 'directory', 'custom'])
    .default('sample'),
  access: z.enum(['undetermined', 'denied', 'limited', 'granted']).optional(),
  language: z.enum(['en', 'ja']).optional(),
  device: z
    .string()
    .regex(/^[a-z0-9]+$/)
    .default('a'),
  onboarding: z.literal('skip').optional(),
  photoCount: z.coerce.number().int().min(1).max(1_000_000).default(100_000),
  seed: z.coerce.number().int().default(1),
  panel: z.literal('hide').optional(),
  systemBars: z.literal('show').optional(),
});

export type UrlParameters = z.infer<typeof urlParametersSchema>;

export function parseUrlParameters(search: string): UrlParameters {
  const result = urlParametersSchema.safeParse(
    Object.fromEntries(new URLSearchParams(search))
  );
  if (!result.success) {
    throw new Error(`Invalid URL parameter:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

/** Returns the root-relative URL of `search` with `changes` applied; undefined removes a parameter. */
export function buildUrl(
  search: string,
  changes: Partial<UrlParameters>
): string {
  const parameters = new URLSearchParams(search);
  for (const [name, value] of Object.entries(changes)) {
    if (value === undefined) parameters.delete(name);
    else parameters.set(name, String(value));
  }
  return parameters.size > 0 ? `/?${parameters}` : '/';
}
