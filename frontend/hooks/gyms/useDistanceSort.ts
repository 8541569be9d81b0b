import type { Position } from '@onetwo/domain/gyms/directory';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { getLocationPermission, requestPosition } from '../../lib/location';
import { usePositionStore } from '../../store/positionStore';

export interface DistanceSort {
  /** The position to sort by, or null while the list is sorted by name. */
  origin: Position | null;
  isLocating: boolean;
  isDenied: boolean;
  /** Whether permission was given but the last attempt found no position. */
  isUnavailable: boolean;
  sortByDistance: () => void;
  sortByName: () => void;
}

/** Reads the position, and asks for permission, only in `sortByDistance`. */
export function useDistanceSort(): DistanceSort {
  const [isSelected, setIsSelected] = useState(false);
  const position = usePositionStore((state) => state.position);
  // Refetched whenever the app returns to the foreground, as it does from system settings.
  const permission = useQuery({
    queryKey: ['locationPermission'],
    queryFn: getLocationPermission,
    staleTime: 0,
    networkMode: 'always',
  });
  const {
    mutate: locate,
    isPending,
    isSuccess,
  } = useMutation({
    mutationFn: requestPosition,
    onSuccess: async (result) => {
      usePositionStore.setState({ position: result.status === 'granted' ? result.position : null });
      await permission.refetch();
    },
  });
  const isDenied = permission.data === 'denied';

  return {
    origin: isSelected && !isDenied ? position : null,
    isLocating: isPending,
    isDenied,
    isUnavailable: isSelected && !isDenied && isSuccess && position === null,
    sortByDistance: () => {
      setIsSelected(true);
      locate();
    },
    sortByName: () => setIsSelected(false),
  };
}
