export const TEST_LOGINS = [
  { uid: 'member', nickname: '새벽잽', description: 'Member of 강남복싱 with months of training' },
  { uid: 'boxerkim', nickname: 'boxerkim', description: 'Competitor with a bout today' },
  { uid: 'coach', nickname: '강남관장', description: 'Head coach of 강남복싱' },
  { uid: 'operator', nickname: '원투운영팀', description: 'Operator' },
  { uid: 'newcomer', nickname: '복싱첫날', description: 'Member with no gym and no data' },
] as const;
