import { parseArgs } from 'node:util';
import { runCommand } from '../environment/command';
import { startEmulators } from '../environment/emulators';
import { getPorts, LOOPBACK_HOST } from '../environment/ports';
import { runExpo } from '../environment/preview';
import { runSchedules } from '../environment/schedules';
import { createEmulatorContext } from '../functions/context';
import { seedEmulators } from '../seed';
import { TEST_LOGINS } from '../seed/testLogins';

const SCHEDULE_INTERVAL_MS = 5 * 60_000;

runCommand(async () => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;

  console.log('Starting the Firebase emulators…');
  await startEmulators(lan ? '0.0.0.0' : LOOPBACK_HOST);
  const context = createEmulatorContext();
  console.log('Seeding…');
  await seedEmulators(context);
  setInterval(() => runSchedules(context).catch(console.error), SCHEDULE_INTERVAL_MS);

  console.log(`\nPreview: http://localhost:${getPorts().app}`);
  console.log('Test logins (tap any provider button to pick one):');
  for (const { nickname, description } of TEST_LOGINS) console.log(`  ${nickname}: ${description}`);
  console.log();

  return runExpo([
    'start',
    '--dev-client',
    `--port=${getPorts().app}`,
    lan ? '--lan' : '--localhost',
  ]);
});
