import type { AccountExport } from '@onetwo/domain/moderation/dataExport';
import { createAccountDocuments } from '../support/accountDocuments';
import { callAs, writeDocuments } from '../support/functions';

beforeEach(() => writeDocuments(createAccountDocuments()));

describe('the export', () => {
  async function exportDocuments() {
    return (await callAs<AccountExport>('owner', 'moderation-exportAccount')).documents;
  }

  it('omits only what belongs to others, to the operators or to the server', async () => {
    const documents = await exportDocuments();
    expect(Object.keys(createAccountDocuments()).filter((path) => !(path in documents))).toEqual([
      'nicknames/southpawsky',
      'providerIdentities/hash',
      'users/owner/rateLimits/post',
      'users/owner/pushReceipts/receipt',
      'posts/ownPost/comments/otherComment',
      'posts/otherPost',
      'trainingEntries/otherEntry',
      'tournaments/cup',
      'tournaments/cup/bouts/first',
      'tournaments/cup/bouts/second',
      'gyms/gym',
      'gyms/gym/notices/notice',
      'gyms/gym/classSlots/slot',
      'gyms/coachedGym',
      'conversations/other_owner/readMarkers/owner',
      'reports/owner_post__otherPost_0/evidence/content',
      'reports/other_user__owner_0',
      'moderationActions/aboutMember',
      'moderationActions/byMember',
      'users/follower/following/owner',
      'users/suspended/blocks/owner',
      'users/other/notifications/follow',
      'users/other/notifications/reply',
    ]);
  });

  it('writes instants as ISO 8601', async () => {
    expect((await exportDocuments())['users/owner']).toMatchObject({
      createdAt: '2026-03-02T00:00:00.000Z',
    });
  });
});
