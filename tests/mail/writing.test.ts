import { htmlOfText } from '@eme/client/core/html-of-text';
import { forwardHtmlOf, writtenHtmlOf } from '@eme/client/features/mail/html/written';
import { draftOfMailto } from '@eme/client/features/mail/mailto';
import { splitAddresses } from '@eme/protocol/features/mail/address';
import { MAX_HTML_LENGTH } from '@eme/protocol/features/mail/model';
import { expect, test } from 'vitest';
import { unwrap } from '../support/device';
import { sendBySmtp } from '../support/mail';
import { eventually } from '../support/setup';
import { answering, worldWithRelay, write } from './helpers';

test('what was typed is what is sent, as HTML and as text', async () => {
  const { relay, ada } = await worldWithRelay();
  const body = '12. mai\n19. mai\n26. mai\n\n- 500 kr\n  a*b*c **d**  [e](f) <i> &amp;\n> # _g_';
  unwrap(await write(ada, { to: 'cy@one.example', body }));
  await eventually(() => relay.received).toHaveLength(1);
  const { text, html } = relay.received[0].mail;
  expect(text.replaceAll('\u00a0', ' ').trimEnd()).toBe(body);
  expect(html).toContain('<div>12. mai<br>19. mai<br>26. mai<br><br>- 500 kr<br>\u00a0\u00a0a*b*c **d**\u00a0 [e](f)');
});

test('the web’s editor and the phones’ give the same mail, and nothing unsafe gets through', () => {
  const mail = '<div>Buy:<br></div><ol><li><b>milk</b></li></ol><div><a href="https://x.example">a@x.example</a></div>';
  const link = '<p><a href="https://x.example" target="_blank">a@x.example</a></p>';
  expect(writtenHtmlOf(`<p>Buy:</p><p></p><ol><li><p><b>milk</b></p></li></ol>${link}`)).toBe(mail);
  expect(writtenHtmlOf(`<p>Buy:</p>\n<br>\n<ol>\n<li><b>milk</b></li>\n</ol>\n${link}`)).toBe(mail);
  expect(writtenHtmlOf('<p><a href="javascript:y">x</a></p>')).toBe('<div>x</div>');
});

test('a forward ends with the original, styles and pictures included', async () => {
  const { relay, world, ada } = await worldWithRelay();
  const html = `<html><head><style>td{color:red}</style></head><body><table border="1"><tr><td rowspan="2">$19<sup>99</sup>
<span style="text-decoration:line-through">$30</span><img src="cid:a%40b"></td></tr></table></body></html>`;
  const attachments = [{ filename: 'a.png', cid: 'a@b', content: 'png' }];
  await sendBySmtp(world, { from: 'cy@one.example', to: 'ada@eme.test', subject: 'Sale', html, attachments });
  unwrap(await write(ada, { ...(await answering(ada, 'Sale', 'forward')), to: 'di@two.example', body: 'Look' }));
  await eventually(() => relay.received).toHaveLength(1);
  const sent = relay.received[0].mail.html;
  expect(sent).toMatch(/^<div>Look<\/div><p>They wrote:<\/p><article [^>]+><style>\.\w+-page td{color:red}<\/style>/);
  expect(sent).toContain(/<table.*<\/table>/s.exec(html)[0]);
  expect(relay.received[0].mail.attachments).toMatchObject([{ contentId: '<a@b>' }]);

  const long = { html: 'x'.repeat(MAX_HTML_LENGTH), clipped: true, replyTo: [], attachments: [] };
  expect(forwardHtmlOf('', 'Intro', long)).toBe('<p>Intro</p>');
});

test.each([
  ['cyd, Bob Berg <bob@eme.test>', ['cyd', 'bob@eme.test']],
  ['cyd\nBob <bob@eme.test>; di', ['cyd', 'bob@eme.test', 'di']],
  ['Bob <>, a@x.no', ['Bob', '<>', 'a@x.no']],
  ['a@x.no Bob <b@x.no>', ['a@x.no', 'b@x.no']],
  ['"Ås, Cy" <b@x.no>;"Di <x>" <c@x.no>\nmailto:d@x.no', ['b@x.no', 'c@x.no', 'd@x.no']],
])('no recipient is lost from %j', (typed, recipients) => expect(splitAddresses(typed)).toEqual(recipients));

test('a recipient with no address stops the mail, and is named by its place', async () => {
  const { ada } = await worldWithRelay();
  const result = await write(ada, { to: 'cyd, Ada Lind <ada@eme.test>' });
  expect(result).toMatchObject({ problem: { fields: { 'to.0': 'email_format' } } });
  expect(ada.session.mail.sending.unsent()).toEqual([]);
});

test('a mailto link fills a draft, with its text kept as text', () => {
  expect(
    draftOfMailto('MAILTO:a+b@x.no,c@x.no?to=d@x.no&CC=e@x.no&subject=1+1%3D2&body=%3Cb%3E%0D%0A100%25&x'),
  ).toEqual({
    to: 'a+b@x.no,c@x.no, d@x.no',
    cc: 'e@x.no',
    subject: '1+1=2',
    html: htmlOfText('<b>\n100%'),
    attachments: [],
  });
  expect(draftOfMailto('mailto:?subject=100%')).toMatchObject({ to: '', subject: '100%' });
  expect(draftOfMailto('https://x.no/mailto:a@x.no')).toBeUndefined();
});
