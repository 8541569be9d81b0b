import { uploadRequestSchema } from '@onetwo/domain/media/upload';
import { defineCallable } from '../common/callable';
import type { BackendContext } from '../common/context';
import type { UploadSigner } from '../common/ports';
import type { FunctionGroup } from '../common/triggers';
import { createUpload } from './createUpload';

/** The server's half of the app's signed-upload `MediaStore`. */
export function createUploadsFunctions(
  context: BackendContext,
  uploadSigner: UploadSigner,
): FunctionGroup {
  return {
    createUpload: defineCallable(context, 'signedIn', uploadRequestSchema, (_context, input, uid) =>
      createUpload(context.firestore, uploadSigner, uid, input),
    ),
  };
}
