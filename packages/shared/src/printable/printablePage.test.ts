import { createPrintablePage, formatHtmlParagraphs, html } from '.';

test('escapes interpolated text', () => {
  expect(html`<p>${`<a href="x">'&`}</p>`.markup).toBe(
    '<p>&#60;a href=&#34;x&#34;&#62;&#39;&#38;</p>'
  );
});

test('escapes nested markup once', () => {
  expect(html`<p>${[html`<b>${'&'}</b>`, null, 0]}</p>`.markup).toBe('<p><b>&#38;</b>0</p>');
});

test('splits paragraphs at blank lines, and keeps other line breaks', () => {
  expect(formatHtmlParagraphs('One\ntwo\n\nThree').map(({ markup }) => markup)).toEqual([
    expect.stringContaining('>One\ntwo<'),
    expect.stringContaining('>Three<'),
  ]);
});

test('escapes the title', () => {
  expect(createPrintablePage({ title: '</title><script>', body: html`` })).not.toContain('<script');
});
