import * as z from 'zod';

export const requiredTextSchema = z.string().trim().min(1);

/** An HTTPS address, or an HTTP one on loopback, without its trailing slash. */
export const addressSchema = z
  .url()
  .regex(/^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1)([:/]|$))/, 'must start with https://')
  .transform((address) => address.replace(/\/$/, ''));

/**
 * Validates environment variables, treating an empty one as missing. The error names every
 * invalid variable and holds no value, since a value can be a secret.
 */
export function parseEnvironment<T>(
  schema: z.ZodType<T>,
  environment: Record<string, string | undefined>,
  exampleFile: string,
): T {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables ? `${name} is invalid: ${message}` : `${name} is missing`;
  });
  throw new Error(`Invalid settings (see ${exampleFile}):\n  ${problems.join('\n  ')}`);
}
