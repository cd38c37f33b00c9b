import { formatDate } from '../common/indiaDate.js';
import { formatShortMoney } from '../common/money.js';
import { canManage } from '../users/roles.js';
import { NOTIFICATION_TYPES } from './notificationTypes.js';

const FORMATTERS = { text: String, money: formatShortMoney, date: formatDate };

function fillTemplate(template, params) {
  return template.replace(/{{(\w+)(?:, (\w+))?}}/g, (_match, name, format = 'text') =>
    FORMATTERS[format](params[name]),
  );
}

async function listManagerIds(repository) {
  const users = await repository.listRecords('allUsers');
  return users.filter((user) => user.active && canManage(user)).map((user) => user.id);
}

/**
 * Stores a notification for `userId` or, without one, for each active manager and admin. The users
 * who caused it get none, unless its type has `notifiesActor`.
 */
export async function storeNotification(repository, context, { type, userId, refId, ...fields }) {
  const { kind, refType, title, body, notifiesActor } = NOTIFICATION_TYPES[type];
  const params = { userName: context.user.name, ...fields.params };
  const actorIds = notifiesActor ? [] : [context.user.id, context.approval?.user.id];
  const recipientIds = userId ? [userId] : await listManagerIds(repository);

  for (const recipientId of recipientIds) {
    if (actorIds.includes(recipientId)) continue;
    repository.putRecord('notification', {
      id: context.createId(),
      userId: recipientId,
      kind,
      type,
      title,
      body: fillTemplate(body, params),
      params,
      refType,
      refId,
      read: false,
      at: context.now,
    });
  }
}
