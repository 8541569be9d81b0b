import type { Position } from '@onetwo/domain/gyms/directory';
import { create } from 'zustand';

/** The position from the last sort by distance. It is held in memory only, and never sent. */
export const usePositionStore = create<{ position: Position | null }>(() => ({ position: null }));
