import { createSignUpFormSchema } from './signUp';

const schema = createSignUpFormSchema(Date.parse('2027-01-01'));
const values = {
  birthYear: '1995',
  isAgeConfirmed: false,
  nickname: 'southpaw',
  hasAcceptedTerms: true,
  realName: '',
};

it('needs no real name without a gym', () => {
  expect(schema.safeParse({ ...values, gymId: null }).success).toBe(true);
});

it('needs a real name with a gym', () => {
  expect(schema.safeParse({ ...values, gymId: 'gym' }).error?.issues).toMatchObject([
    { path: ['realName'] },
  ]);
});
