import type { Locale } from '../../account/settings';
import { englishPolicies } from './englishPolicies';
import { koreanPolicies } from './koreanPolicies';
import type { Policy, PolicyId } from './policy';

export const POLICIES: Record<Locale, Record<PolicyId, Policy>> = {
  ko: koreanPolicies,
  en: englishPolicies,
};
