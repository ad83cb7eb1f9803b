import { expect, it } from 'vitest';

import { renderMail } from './render-mail';

it('escapes markup in a paragraph', () => {
  const content = { subject: 'Code', heading: 'Code', paragraphs: ['Bonjour <b>Inès</b>'] };

  expect(renderMail('ines@example.com', 'fr', content).html).toContain('&lt;b&gt;Inès&lt;/b&gt;');
});
