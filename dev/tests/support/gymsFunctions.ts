import { buildGym, buildMembership } from './gymsDocuments';
import { createMember, writeDocuments } from './functions';

/** `gym` has the coach `coach`, the member `boxer` and a request from `applicant`. */
export async function createGymCast() {
  await Promise.all([
    createMember('coach', { roles: ['member', 'coach'], gymIds: ['gym'], coachedGymIds: ['gym'] }),
    createMember('otherCoach', { roles: ['member', 'coach'], coachedGymIds: ['otherGym'] }),
    createMember('operator', { roles: ['member', 'operator'] }),
    createMember('boxer', { gymIds: ['gym'] }),
    createMember('applicant'),
    writeDocuments({
      'gyms/gym': buildGym({ coachIds: ['coach'], memberCount: 2, updatedAt: new Date(0) }),
      'gyms/otherGym': buildGym({ coachIds: ['otherCoach'] }),
      'gyms/gym/memberships/coach': buildMembership('coach', 'verified'),
      'gyms/gym/memberships/boxer': buildMembership('boxer', 'verified'),
      'gyms/gym/memberships/boxer/private/application': { realName: '김원투', note: '' },
      'gyms/gym/memberships/applicant': buildMembership('applicant', 'pending'),
    }),
  ]);
}
