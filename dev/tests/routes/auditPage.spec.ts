import { expect, test } from '@playwright/test';
import { auditPage } from '../../screenshots/audit';

const FULL_SIZE = 'style="width: 44px; height: 44px"';

const FAULTS = {
  'A button has no label': `<div role="button" ${FULL_SIZE}></div>`,
  'Control "Save" has no role': `<div tabindex="0" ${FULL_SIZE}>Save</div>`,
  'Control "Save" is 44×40, under 44':
    '<div role="button" style="width: 44px; height: 40px">Save</div>',
  'Text "common.actions.save" is an untranslated key': '<div dir="auto">common.actions.save</div>',
  '"Save" overflows the screen': '<div dir="auto" style="width: 200vw">Save</div>',
};

for (const [fault, html] of Object.entries(FAULTS)) {
  test(`the audit reports: ${fault}`, async ({ page }) => {
    await page.setContent(`<div id="root">${html}</div>`);
    expect(await page.evaluate(auditPage)).toEqual([fault]);
  });
}
