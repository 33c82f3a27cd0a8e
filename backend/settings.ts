import { existsSync } from 'node:fs';
import { z } from 'zod';

const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(8787),
  PACKAGES_DIR: z.string().default('packages'),
  CACHE_DIR: z.string().default('cache'),
  UPSTREAM_MIRROR: z.url().optional(),
  UPSTREAM_TIMEOUT_MS: z.coerce.number().int().positive().default(30_000),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(0).default(1200),
  TRUSTED_PROXIES: z.string().optional(),
  NMS_CLIENT_ID: z.string().optional(),
  NMS_CLIENT_SECRET: z.string().optional(),
});

export type BackendSettings = z.infer<typeof settingsSchema>;

/** An empty value counts as unset, as in a copied `.env.example`. */
export function parseSettings(values: Record<string, string | undefined>): BackendSettings {
  const given = Object.entries(values).filter(([, value]) => value);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new Error(`The setting ${path.join('.')} is not valid: ${message}`);
}

/** The environment, over the `.env` file if there is one. */
export function loadSettings(): BackendSettings {
  if (existsSync('.env')) process.loadEnvFile();
  return parseSettings(process.env);
}
