import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { requireUserIdByNickname, setOperatorRole } from '../src/moderation/administration';
import { startDeletion } from '../src/moderation/deletion/startDeletion';

const USAGE = `Usage: npx tsx backend/scripts/admin.ts <command> <nickname> --project <project id>

Commands:
  grant-operator    Gives the member the operator role
  revoke-operator   Takes the operator role away
  delete-account    Deletes the account; add --delete-content to delete posts and comments too

Credentials come from GOOGLE_APPLICATION_CREDENTIALS or gcloud's application default login.`;

const COMMANDS = ['grant-operator', 'revoke-operator', 'delete-account'];

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' }, 'delete-content': { type: 'boolean', default: false } },
  });
  const [command = '', nickname] = positionals;
  if (!COMMANDS.includes(command) || !nickname || !values.project) throw new Error(USAGE);

  const firestore = getFirestore(initializeApp({ projectId: values.project }));
  const uid = await requireUserIdByNickname(firestore, nickname);
  if (command === 'delete-account') {
    await startDeletion({ firestore }, { deletesContent: values['delete-content'] }, uid);
  } else {
    await setOperatorRole(firestore, uid, command === 'grant-operator');
  }
  console.log(`${command} succeeded for ${nickname} (uid ${uid}) in project ${values.project}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
