import type { Membership } from '@onetwo/domain/gyms/membership';
import type { DocumentData } from 'firebase/firestore';

export const GYM_DETAILS = {
  name: '판교 테크노 복싱',
  neighbourhood: '경기 성남시 삼평동',
  address: '판교역로 230',
  coordinates: { lat: 37.4012, lng: 127.1086 },
};

export function buildGym(fields?: DocumentData) {
  return {
    name: '강남복싱',
    neighbourhood: '서울 강남구 역삼동',
    address: '논현로 1',
    lat: 37.4995,
    lng: 127.0342,
    coachIds: [],
    memberCount: 0,
    updatedAt: new Date(),
    ...fields,
  };
}

export function buildMembership(userId: string, status: Membership['status'], gymId = 'gym') {
  return {
    userId,
    gymId,
    status,
    createdAt: new Date(),
    decidedAt: status === 'pending' ? null : new Date(),
  };
}

export function buildGymRequest(userId: string) {
  return {
    userId,
    name: '판교 복싱',
    neighbourhood: '삼평동',
    address: '',
    status: 'pending',
    rejectionReason: '',
    createdAt: new Date(),
  };
}

export function buildCoachApplication(userId: string, gymId = 'gym') {
  return {
    userId,
    gymId,
    note: '',
    proofPhotoKey: `${userId}/${'a'.repeat(32)}`,
    status: 'pending',
    rejectionReason: '',
    createdAt: new Date(),
  };
}

export function buildSharedEntry(userId: string, fields?: DocumentData) {
  return {
    userId,
    date: '2027-01-08',
    durationMin: 60,
    rows: [{ exercise: 'heavyBag', rounds: 3 }],
    sparringRounds: 0,
    notes: 'Worked on the jab',
    photoKeys: [],
    visibility: 'coaches',
    createdAt: new Date(),
    updatedAt: new Date(),
    ...fields,
  };
}

export function buildFeedback(coachId: string) {
  return { coachId, entryOwnerId: 'owner', body: '가드를 올리세요', createdAt: new Date() };
}
