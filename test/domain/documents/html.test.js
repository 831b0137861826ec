import { html, trustMarkup } from '@dentwright/domain/documents/html.js';

test('escapes markup in interpolated text', () => {
  expect(String(html`<p>${'<b>R&I</b>'}</p>`)).toBe('<p>&lt;b&gt;R&amp;I&lt;/b&gt;</p>');
});

test('escapes both quote characters in an attribute value', () => {
  expect(String(html`<p title="${`"'`}"></p>`)).toBe('<p title="&quot;&#39;"></p>');
});

test('escapes a nested template once', () => {
  const items = ['a&b', 'c'].map((text) => html`<i>${text}</i>`);

  expect(String(html`<p>${items}</p>`)).toBe('<p><i>a&amp;b</i><i>c</i></p>');
});

test('renders zero', () => {
  expect(String(html`<p>${0}</p>`)).toBe('<p>0</p>');
});

test.each([[null], [undefined], [false]])('renders nothing for %p', (value) => {
  expect(String(html`<p>${value}</p>`)).toBe('<p></p>');
});

test('leaves trusted markup unescaped', () => {
  expect(String(html`<p>${trustMarkup('<br>')}</p>`)).toBe('<p><br></p>');
});
