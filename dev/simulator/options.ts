import { parseArgs } from 'node:util';

import { z } from 'zod';

import { SCALE_PROTOCOLS } from '@/domain/scale';
import { MAX_POINT_COUNT } from '@/domain/template';
import { SCALE_UNITS } from '@/domain/units';

export const USAGE = `npm run simulator -- [options]
  --count <1-6>        number of scales (3)
  --protocol <list>    ${SCALE_PROTOCOLS.join(', ')}; a comma-separated list repeats (sma)
  --unit <unit>        lb, kg, g or t (lb)
  --port <port>        the first scale's port; the others follow (10001)
  --lan                listen on every interface instead of loopback
  --announce           announce the scales by mDNS; needs --lan`;

const optionsSchema = z
  .object({
    count: z.coerce.number().int().min(1).max(MAX_POINT_COUNT).default(3),
    protocol: z
      .string()
      .default('sma')
      .transform((list) => list.split(','))
      .pipe(z.array(z.enum(SCALE_PROTOCOLS))),
    unit: z.enum(SCALE_UNITS).default('lb'),
    port: z.coerce.number().int().min(1).max(65530).default(10001),
    lan: z.boolean().default(false),
    announce: z.boolean().default(false),
    help: z.boolean().default(false),
  })
  .refine(({ lan, announce }) => lan || !announce, '--announce needs --lan');

export function parseOptions(args: string[]): z.infer<typeof optionsSchema> {
  const { values } = parseArgs({
    args,
    options: {
      count: { type: 'string' },
      protocol: { type: 'string' },
      unit: { type: 'string' },
      port: { type: 'string' },
      lan: { type: 'boolean' },
      announce: { type: 'boolean' },
      help: { type: 'boolean' },
    },
  });
  const result = optionsSchema.safeParse(values);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}
