import { createRequiredTextSchema, getTextLength } from './text';

describe('required text', () => {
  const schema = createRequiredTextSchema(2);

  it('stores decomposed Hangul in composed form', () => {
    expect(schema.parse('복싱'.normalize('NFD'))).toBe('복싱');
  });

  it('refuses text of only whitespace', () => {
    expect(schema.safeParse(' \n\u3000').error?.issues[0]?.message).toBe('common.errors.required');
  });

  it('refuses text one unit over the limit', () => {
    expect(schema.safeParse('복싱장').error?.issues[0]?.message).toBe('common.errors.tooLong');
  });

  it('counts an emoji as two units, as Firestore rules do', () => {
    expect(getTextLength('🥊')).toBe(2);
  });

  it('applies the limit in the units that getTextLength counts', () => {
    expect(schema.safeParse('🥊🥊').success).toBe(false);
  });
});
