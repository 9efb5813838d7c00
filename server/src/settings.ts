import { z } from 'zod';
import { looseChoice, validator, wholeNumber } from './validate';

const PROXIES = 'must be the number of proxies, or their addresses or ranges parted by commas';
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);

const trustedProxies = z
  .string()
  .toLowerCase()
  .transform((text) => (/^\d$/.test(text) ? Number(text) : text.split(/[\s,]+/).filter(Boolean)))
  .refine((value) => typeof value === 'number' || proxy.array().safeParse(value).success, PROXIES);

const DATABASE = 'must be set to an address such as postgres://user:password@localhost/lamplit';

const validSettings = validator(
  z.object({
    DATABASE_URL: z.string(DATABASE).regex(/^postgres(ql)?:\/\//, DATABASE),
    PORT: wholeNumber(0, 65_535).default(4000),
    HOST: z.string().optional(),
    TRUSTED_PROXIES: trustedProxies.optional(),
    RATE_LIMIT_SCALE: wholeNumber(1, 100_000).optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp:// or smtps:// address' })
      .optional(),
    MAIL_FROM: z.string().includes('@', 'notEmail').optional(),
    APPLE_CLIENT_ID: z.string().optional(),
    LOG_LEVEL: looseChoice(z.enum(['debug', 'info', 'warn', 'error'], 'notAChoice')).default(
      'info',
    ),
  }),
);

/** A variable left empty counts as not set. */
export function readSettings(env: Record<string, string | undefined>) {
  const trimmed = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  return validSettings(Object.fromEntries(trimmed));
}
