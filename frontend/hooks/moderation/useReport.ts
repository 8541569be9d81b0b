import type { Report, ReportForm, ReportTarget } from '@onetwo/domain/moderation/report';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getErrorReason } from '../../lib/errors';
import { blockMember } from '../../services/moderation/blocks';
import { fetchOwnReportStatus, submitReport } from '../../services/moderation/reports';
import { useServices } from '../common/useServices';

export function useOwnReportStatus(
  uid: string,
  target: ReportTarget,
): UseQueryResult<Report['status'] | 'none'> {
  const services = useServices();
  return useQuery({
    queryKey: ['ownReportStatus', uid, target],
    queryFn: () => fetchOwnReportStatus(services, uid, target),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useSubmitReport(
  uid: string,
  target: ReportTarget,
): UseMutationResult<void, Error, { form: ReportForm; blocksOwner: boolean }> {
  const services = useServices();

  async function blockOwner(): Promise<void> {
    if (target.ownerId !== null) await blockMember(services, uid, target.ownerId);
  }

  return useMutation({
    mutationFn: async ({ form, blocksOwner }) => {
      try {
        await submitReport(services, uid, target, form);
      } catch (error) {
        // The report is filed in its earlier version, so the block that goes with it still applies.
        const isFiled = getErrorReason(error) === 'common.errors.alreadyReceived';
        if (isFiled && blocksOwner) await blockOwner();
        throw error;
      }
      if (blocksOwner) await blockOwner();
    },
  });
}
