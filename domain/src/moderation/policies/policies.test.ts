import { POLICIES } from './policies';
import { policyIdSchema } from './policy';

it.each(policyIdSchema.options)('has the same paragraphs of %s in both languages', (policyId) => {
  const [korean, english] = [POLICIES.ko, POLICIES.en].map((policies) =>
    policies[policyId].sections.map(({ paragraphs }) => paragraphs.length),
  );
  expect(english).toEqual(korean);
});
