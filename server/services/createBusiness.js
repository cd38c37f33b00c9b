import { randomUUID } from 'node:crypto';
import { buildBusiness } from '@pheri/domain/business/buildBusiness.js';
import { RuleError } from '@pheri/domain/common/RuleError.js';
import { findAccountById } from '../repositories/accounts.js';
import { toRow } from '../repositories/rowMapping.js';
import { TABLES } from '../repositories/tables.js';
import { createSession } from './auth/tokens.js';

/** Creates a business with `founder` as its admin. Returns their new session and the business. */
export async function createBusiness(dependencies, founder, fields) {
  const { database } = dependencies;
  const business = { ...buildBusiness({ id: randomUUID(), ...fields }), version: 1 };
  const admin = { ...founder, businessId: business.id, role: 'admin', version: 2 };

  await database.transaction(async (transaction) => {
    const updatedRowCount = await transaction('accounts')
      .where({ id: founder.id, business_id: null })
      .update({ business_id: business.id });
    if (updatedRowCount === 0) {
      throw new RuleError('ALREADY_EXISTS', `user ${founder.id} has a business`, {
        cause: 'business',
      });
    }
    await transaction('businesses').insert({
      ...toRow(TABLES.business, business),
      latest_version: admin.version,
      sync_epoch: randomUUID(),
    });
    await transaction('users').insert(toRow(TABLES.user, admin));
  });

  const session = await createSession(dependencies, await findAccountById(database, founder.id));
  return { ...session, business };
}
