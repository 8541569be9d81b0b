import { operatorInputSchemas as schemas } from '@onetwo/domain/tournaments/operatorInputs';
import { defineCallable } from '../common/callable';
import type { BackendContext } from '../common/context';
import { defineSchedule, defineTrigger, type FunctionGroup } from '../common/triggers';
import { handleBoutChange, notifyLiveRings } from './boutAlerts';
import { addBout, createBracket, deleteBout, editBout, importBouts, moveBout } from './boutEdits';
import { recordResult } from './recordResult';
import { recordRegistrationAlerts } from './registrationRecords';
import { saveTournament, setCancelled } from './tournamentEdits';

export function createTournamentsFunctions(context: BackendContext): FunctionGroup {
  return {
    saveTournament: defineCallable(context, 'operator', schemas.saveTournament, saveTournament),
    setCancelled: defineCallable(context, 'operator', schemas.setCancelled, setCancelled),
    addBout: defineCallable(context, 'operator', schemas.addBout, addBout),
    editBout: defineCallable(context, 'operator', schemas.editBout, editBout),
    moveBout: defineCallable(context, 'operator', schemas.moveBout, moveBout),
    deleteBout: defineCallable(context, 'operator', schemas.deleteBout, deleteBout),
    recordResult: defineCallable(context, 'operator', schemas.recordResult, recordResult),
    createBracket: defineCallable(context, 'operator', schemas.createBracket, createBracket),
    importBouts: defineCallable(context, 'operator', schemas.importBouts, importBouts),
    onBoutWritten: defineTrigger(
      context,
      'tournaments/{tournamentId}/bouts/{boutId}',
      handleBoutChange,
    ),
    notifyLiveRings: defineSchedule(context, 'every 10 minutes', notifyLiveRings),
    recordRegistrationAlerts: defineSchedule(context, 'every 15 minutes', recordRegistrationAlerts),
  };
}
