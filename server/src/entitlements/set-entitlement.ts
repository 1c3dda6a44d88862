import { parseArgs } from 'node:util';
import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns';
import { z } from 'zod';
import { emailSchema } from '../account/schemas.ts';
import { findUserByEmail, loadUser } from '../account/users.ts';
import type { Database } from '../database/client.ts';
import { grantPaidTier, revokePaidTier } from './entitlements.ts';
import { dateSchema } from '../http/field-schemas.ts';

const USAGE = 'Usage: npm run entitlement -- grant <email> [--until YYYY-MM-DD] | revoke <email>';

const argumentsSchema = z.object({
  positionals: z.tuple([z.enum(['grant', 'revoke']), emailSchema]),
  values: z.object({ until: dateSchema.optional() }),
});

function calculateEndOfDay(isoDate: string, timeZone: string): Date {
  const [year = 0, month = 1, day = 1] = isoDate.split('-').map(Number);
  return new Date(addDays(new TZDate(year, month - 1, day, timeZone), 1));
}

/** Applies the command line `args` and returns a line that describes the result. */
export async function setEntitlement(database: Database, args: string[]): Promise<string> {
  const parsed = argumentsSchema.safeParse(
    parseArgs({ args, allowPositionals: true, options: { until: { type: 'string' } } }),
  );
  if (!parsed.success) throw new Error(USAGE);
  const [action, email] = parsed.data.positionals;
  const { until } = parsed.data.values;

  const userRow = await findUserByEmail(database, email);
  if (!userRow) throw new Error(`No account has the address ${email}`);
  const user = await loadUser(database, userRow.id);
  if (user.role !== 'owner') throw new Error(`${email} is a driver, who inherits the tier of the fleet's owner`);

  if (action === 'revoke') {
    await revokePaidTier(database, user.id);
    return `${email} has the free tier`;
  }
  const expiresAt = until ? calculateEndOfDay(until, user.timeZone) : null;
  if (expiresAt && expiresAt <= new Date()) throw new Error(`--until must not be in the past, received ${until}`);
  await grantPaidTier(database, user.id, expiresAt);
  return `${email} has the paid tier ${expiresAt ? `until ${expiresAt.toISOString()}` : 'with no expiry'}`;
}
