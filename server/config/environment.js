import dotenv from 'dotenv';
import parseAddresses from 'nodemailer/lib/addressparser';
import { z } from 'zod';

function createListSchema(itemSchema) {
  return z
    .string()
    .transform((text) => text.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema));
}

function createUrlSchema(protocol, example) {
  return z
    .string({ error: 'is required' })
    .pipe(z.url({ protocol, error: `must be a URL such as ${example}` }));
}

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const originSchema = createUrlSchema(/^https?$/, 'https://app.example.com').transform(
  (url) => new URL(url).origin,
);

export const listenerVariables = {
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().optional(),
};

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string({ error: 'is required' }),
});

export const serverEnvironmentSchema = databaseEnvironmentSchema
  .extend({
    SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@smtp.example.com'),
    MAIL_FROM: z.string({ error: 'is required' }).includes('@', 'must contain an email address'),
    ...listenerVariables,
    DATABASE_POOL_SIZE: z.coerce.number().int().min(1).optional(),
    TRUST_PROXY: z
      .union([z.coerce.number().int().min(0), createListSchema(proxyAddressSchema)], {
        error: 'must be a hop count or a comma-separated list of addresses and subnets',
      })
      .optional(),
    CORS_ORIGINS: createListSchema(originSchema).optional(),
    OPERATOR_NAME: z.string().optional(),
    OPERATOR_CONTACT: z.email({ error: 'must be an email address' }).optional(),
  })
  .transform((environment) => {
    const [sender] = parseAddresses(environment.MAIL_FROM, { flatten: true });
    return {
      OPERATOR_NAME: sender.name || sender.address,
      OPERATOR_CONTACT: sender.address,
      ...environment,
    };
  });

/** Parses the process environment and `.env`. Exits, naming each invalid variable, on failure. */
export function loadEnvironment(schema) {
  dotenv.config({ quiet: true });
  const definedVariables = Object.entries(process.env).filter(([, value]) => value.trim() !== '');
  const { data, error } = schema.safeParse(Object.fromEntries(definedVariables));
  if (error) {
    for (const issue of error.issues) console.error(`${issue.path[0]}: ${issue.message}`);
    process.exit(1);
  }
  return data;
}
