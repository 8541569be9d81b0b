import { runCommand } from '../environment/command';
import { createEmulatorContext } from '../functions/context';
import { seedEmulators } from '../seed';

runCommand(async () => {
  await seedEmulators(createEmulatorContext());
  return 0;
});
