import type { Routine } from '@onetwo/domain/training/routine';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import {
  deleteRoutine,
  listRoutines,
  saveRoutine,
  type OwnRoutine,
} from '../../services/training/routines';
import { useLocalMutation } from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';

export function useRoutines(): UseQueryResult<OwnRoutine[]> {
  return useLocalQuery({ key: ['routines'], readData: listRoutines, guestData: [] });
}

export function useSaveRoutine(): UseMutationResult<void, Error, Routine> {
  return useLocalMutation(saveRoutine);
}

export function useDeleteRoutine(): UseMutationResult<void, Error, string> {
  return useLocalMutation(deleteRoutine);
}
