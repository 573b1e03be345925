import { forwardHtmlOf } from '@eme/client/features/mail/html/written';
import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';

// Chromium stands for the mail program of whoever gets the forward.

const forwardOf = (html: string) =>
  forwardHtmlOf('<div id="mine">Look</div>', 'They wrote:', { html, replyTo: [], attachments: [] });

async function lookOf(page: Page, html: string, selector: string, properties: string[]) {
  await page.setContent(html);
  return page.$$eval(
    selector,
    (all, names) => all.map((each) => names.map((name) => getComputedStyle(each).getPropertyValue(name))),
    properties,
  );
}

test('a forwarded mail looks as it did, also when it is forwarded again', async ({ page }) => {
  const html = `<!doctype html><html><head><title>Sale</title><style><!--
    :root { --accent: teal } * { line-height: 20px } html > body.shop p { font-size: 11px } body p { color: red }
    .price, #total:not(.x, .y) { color: var(--accent) } .shop > table td { font-weight: bold } div { padding-left: 3px }
    @media (min-width: 1px) { td { font-style: italic } } @media print { p { color: pink } } p::first-line {}
    broken{{ } } i { color: lime } --></style><style media="print">p { font-size: 2px }</style></head>
    <body class="shop" text="#00f" style="font-family: monospace"><p>a &lt; b<p class="price">$5<br>each
    <table><tr><td id="total">$10<td><i>one</i></table><div>end</div></body></html>`;
  const properties = ['color', 'font', 'padding-left', 'display'];
  const original = await lookOf(page, html, '.shop *', properties);
  for (const forward of [forwardOf(html), forwardOf(forwardOf(html))])
    expect(await lookOf(page, `<!doctype html>${forward}`, '.shop *', properties)).toEqual(original);
});

test('nothing in a forwarded mail changes or covers what is written above it', async ({ page }) => {
  const cover = '<div style="position:fixed;inset:0;background:white">x</div>';
  const sheet = 'data:text/css,div{display:none}';
  await page.setViewportSize({ width: 400, height: 200 });
  async function pictureOf(html: string) {
    await page.setContent(html);
    return page.screenshot({ clip: { x: 0, y: 0, width: 400, height: 28 } });
  }
  const plain = await pictureOf(forwardOf(''));
  for (const html of [
    '<style>div, #mine { display: none } * { color: red }</style>',
    '<style>html, body, :root { opacity: 0 } @media all { div { font-size: 40px } }</style>',
    '<style>p { body:has(&) { opacity: 0 } } b { color: red; div:has(~ * &) { opacity: 0 } }</style><p><b>x',
    `<style>@import "${sheet}";</style><link rel="stylesheet" href="${sheet}">`,
    '<html style="opacity:0"><body bgcolor="black" text="red" hidden>x',
    '<svg><style>a{color:red&#125; div&#123;display:none}</style></svg>',
    '<!-- --!><style>div{display:none}</style> -->',
    '<noscript><p title="</noscript><style>div{display:none}</style>">',
    `</div></div></article>${cover}`,
    `<li><div><div><div><li></li></div></div></div>${cover}`,
    '<div style="margin-top:-70px;height:99px;background:red">x</div>',
  ]) {
    expect.soft((await pictureOf(forwardOf(html))).equals(plain), html).toBe(true);
  }
});
