import type { Services } from '@onetwo/frontend/lib/ports';
import { submitCoachApplication, submitGymRequest } from '@onetwo/frontend/services/gyms/requests';
import { submitContactRequest } from '@onetwo/frontend/services/moderation/contactRequests';
import { submitReport } from '@onetwo/frontend/services/moderation/reports';
import { createPost, createTarget, getReportPath } from '../../../seed/moderationDocuments';
import { createMember, readDocument, writeDocuments } from '../../support/admin';
import { createDevice } from '../../support/device';
import { buildGym } from '../../support/gymsDocuments';

interface FormCase {
  path: string;
  /** The field that `submitText` fills. */
  field: string;
  closedStatus: string;
  submitText: (services: Services, text: string) => Promise<void>;
}

const POST = createTarget('post', 'post', 'author');
const GYM_REQUEST = { userId: 'boxer', neighbourhood: '삼평동', address: '' };
const APPLICATION = { userId: 'boxer', gymId: 'gym', proofPhotoKey: `boxer/${'a'.repeat(32)}` };

const FORMS: FormCase[] = [
  {
    path: 'gymRequests/form',
    field: 'name',
    closedStatus: 'approved',
    submitText: (services, name) => submitGymRequest(services, 'form', { ...GYM_REQUEST, name }),
  },
  {
    path: 'coachApplications/form',
    field: 'note',
    closedStatus: 'rejected',
    submitText: (services, note) =>
      submitCoachApplication(services, 'form', { ...APPLICATION, note }),
  },
  {
    path: getReportPath('boxer', POST),
    field: 'note',
    closedStatus: 'dismissed',
    submitText: (services, note) => submitReport(services, 'boxer', POST, { reason: 'spam', note }),
  },
  {
    path: 'contactRequests/form',
    field: 'body',
    closedStatus: 'answered',
    submitText: (services, body) =>
      submitContactRequest(services, 'boxer', 'form', { topic: 'question', body }),
  },
];

describe.each(FORMS)('a retry of $path, whose first attempt arrived', (form) => {
  const { path, field, closedStatus, submitText } = form;
  let services: Services;

  beforeEach(async () => {
    await createMember('boxer');
    await writeDocuments({ 'gyms/gym': buildGym(), 'posts/post': createPost('author') });
    services = await createDevice().startServices('boxer');
    await submitText(services, 'First');
  });

  it("refuses the edit after an operator's decision, and says why", async () => {
    await writeDocuments({ [path]: { status: closedStatus } });
    await expect(submitText(services, 'Edited')).rejects.toMatchObject({
      reason: 'common.errors.alreadyReceived',
    });
    expect(await readDocument(path)).toMatchObject({ [field]: 'First', status: closedStatus });
  });

  it("succeeds without an edit after an operator's decision", async () => {
    await writeDocuments({ [path]: { status: closedStatus } });
    await submitText(services, 'First');
    expect(await readDocument(path)).toMatchObject({ status: closedStatus });
  });
});

it('refuses the edited retry of a pending request, and says why', async () => {
  await createMember('boxer');
  const services = await createDevice().startServices('boxer');
  await submitGymRequest(services, 'form', { ...GYM_REQUEST, name: 'First' });
  await expect(
    submitGymRequest(services, 'form', { ...GYM_REQUEST, name: 'Edited' }),
  ).rejects.toMatchObject({ reason: 'common.errors.alreadyReceived' });
});

it('stores the edited retry of an open contact request', async () => {
  await createMember('boxer');
  const services = await createDevice().startServices('boxer');
  await submitContactRequest(services, 'boxer', 'form', { topic: 'question', body: 'First' });
  await submitContactRequest(services, 'boxer', 'form', { topic: 'question', body: 'Edited' });
  expect(await readDocument('contactRequests/form')).toMatchObject({ body: 'Edited' });
});
