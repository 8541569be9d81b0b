import { findRegionCode } from '@onetwo/domain/region/findRegionCode';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { requestPosition } from '../../lib/location';

type RegionDetection =
  { status: 'found'; regionCode: string } | { status: 'denied' | 'unavailable' | 'notFound' };

/** The position goes no further than this function. */
async function detectRegion(): Promise<RegionDetection> {
  const result = await requestPosition();
  if (result.status !== 'granted') return result;
  const regionCode = findRegionCode(result.position.latitude, result.position.longitude);
  return regionCode === null ? { status: 'notFound' } : { status: 'found', regionCode };
}

export function useRegionDetection(): UseMutationResult<RegionDetection, Error, void> {
  return useMutation({ mutationFn: detectRegion, networkMode: 'always' });
}
