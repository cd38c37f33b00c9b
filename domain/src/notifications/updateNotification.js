import { z } from 'zod';
import { idSchema } from '../common/fieldSchemas.js';
import { requireRecord } from '../common/records.js';
import { RuleError } from '../common/RuleError.js';

export const updateNotificationSchema = z.strictObject({ id: idSchema, read: z.boolean() });

export async function updateNotification(repository, { id, read }, context) {
  const notification = await requireRecord(repository, 'notification', id);
  if (notification.userId !== context.user.id) {
    throw new RuleError('FORBIDDEN', `notification ${id} belongs to another user`);
  }
  repository.putRecord('notification', { ...notification, read });
}
