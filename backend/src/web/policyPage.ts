import type { Locale } from '@onetwo/domain/account/settings';
import { POLICIES } from '@onetwo/domain/moderation/policies/policies';
import {
  POLICY_EFFECTIVE_DATE,
  policyIdSchema,
  type PolicyId,
} from '@onetwo/domain/moderation/policies/policy';
import escapeHtml from 'escape-html';

const LABELS = {
  ko: { appName: '원투', effectiveDate: '시행일', contact: '문의', otherLanguage: 'English' },
  en: {
    appName: 'OneTwo',
    effectiveDate: 'Effective',
    contact: 'Contact',
    otherLanguage: '한국어',
  },
} satisfies Record<Locale, object>;

const STYLE = `
  :root { color-scheme: light dark; --page: #f3f7f4; --text: #111827; --link: #047857 }
  @media (prefers-color-scheme: dark) { :root { --page: #0b1118; --text: #e5e7eb; --link: #34d399 } }
  body { max-width: 42rem; margin: 0 auto; padding: 20px; background: var(--page);
    color: var(--text); font: 1rem/1.65 system-ui, sans-serif; word-break: keep-all }
  header { display: flex; justify-content: space-between; align-items: center }
  h1 { line-height: 1.25 }
  h2 { margin: 2rem 0 0; font-size: 1.15rem }
  a { display: inline-block; padding: 9px 0; color: var(--link) }
  footer { margin-top: 2.5rem; border-top: 1px solid #8884 }
  nav { display: flex; flex-wrap: wrap; column-gap: 20px }
`;

function renderParagraph(text: string): string {
  return `<p>${escapeHtml(text)}</p>`;
}

function renderLink(url: string, text: string): string {
  return `<a href="${escapeHtml(url)}">${escapeHtml(text)}</a>`;
}

/** Renders a policy as a page without scripts, from the text that the app shows. */
export function renderPolicyPage(policyId: PolicyId, locale: Locale, supportEmail: string): string {
  const { title, summary, sections } = POLICIES[locale][policyId];
  const labels = LABELS[locale];
  const sectionsHtml = sections.map(
    ({ heading, paragraphs }) =>
      `<h2>${escapeHtml(heading)}</h2>${paragraphs.map(renderParagraph).join('')}`,
  );
  const linksHtml = policyIdSchema.options.map((id) =>
    renderLink(`${id}?lang=${locale}`, POLICIES[locale][id].title),
  );
  return `<!doctype html>
<html lang="${locale}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · ${labels.appName}</title>
<style>${STYLE}</style>
<header>
  <strong>${labels.appName}</strong>
  ${renderLink(`?lang=${locale === 'ko' ? 'en' : 'ko'}`, labels.otherLanguage)}
</header>
<main>
  <h1>${escapeHtml(title)}</h1>
  ${renderParagraph(summary)}
  ${sectionsHtml.join('\n')}
</main>
<footer>
  <p>${labels.contact}: ${renderLink(`mailto:${supportEmail}`, supportEmail)}<br>
  ${labels.effectiveDate}: ${POLICY_EFFECTIVE_DATE}</p>
  <nav>${linksHtml.join('')}</nav>
</footer>
</html>`;
}
