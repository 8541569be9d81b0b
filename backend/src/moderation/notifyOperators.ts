import type { BackendContext } from '../common/context';
import { createNotification } from '../notifications/createNotification';

interface OperatorAlert {
  type: 'autoHideAlert' | 'reportOverdue';
  cause: string;
  subject: string;
}

export async function notifyOperators(
  context: BackendContext,
  alert: OperatorAlert,
): Promise<void> {
  const operators = await context.firestore
    .collection('users')
    .where('roles', 'array-contains', 'operator')
    .select()
    .get();
  await Promise.all(
    operators.docs.map(({ id }) =>
      createNotification(context, {
        ...alert,
        recipientId: id,
        actorId: null,
        path: '/operator/reports',
      }),
    ),
  );
}
