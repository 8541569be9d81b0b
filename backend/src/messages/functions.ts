import type { BackendContext } from '../common/context';
import { defineTrigger, type FunctionGroup } from '../common/triggers';
import { handleMessageChange } from './handleMessageChange';
import { summarizeConversation } from './summarizeConversation';

export function createMessagesFunctions(context: BackendContext): FunctionGroup {
  return {
    onMessageWritten: defineTrigger(
      context,
      'conversations/{conversationId}/messages/{messageId}',
      handleMessageChange,
    ),
    onReadMarkerWritten: defineTrigger(
      context,
      'conversations/{conversationId}/readMarkers/{uid}',
      (_context, { params }) => summarizeConversation(context, params.conversationId),
    ),
  };
}
