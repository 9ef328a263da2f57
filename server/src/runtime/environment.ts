import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const integerSchema = z.string().regex(/^\d+$/, 'expected a non-negative integer').transform(Number);

export const portSchema = integerSchema.pipe(z.number().max(65535, 'expected a port up to 65535'));

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgresql:// URL'),
});

export const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  PORT: portSchema.default(4000),
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, error: 'expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().regex(/\S@\S/, 'expected an email address'),
  AUTH_SECRET: z.string().min(MIN_SECRET_LENGTH, `expected at least ${MIN_SECRET_LENGTH} characters`),
  // No default is safe: too low makes all clients share one rate limit, too high lets a client choose its address.
  TRUSTED_PROXY_COUNT: integerSchema,
  LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'silent']).default('info'),
});

/** The error lists every invalid variable, without its value, which can be a secret. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv = process.env,
): z.output<Schema> {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name}: ${environment[name] === undefined ? 'required' : message}`;
  });
  throw new Error(['Invalid environment variables:', ...lines].join('\n'));
}
