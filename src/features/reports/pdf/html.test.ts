import { html } from './html';

test('escapes a string in text and in an attribute', () => {
  const text = `<b a='1'>"&`;
  const expected = '&lt;b a=&#39;1&#39;&gt;&quot;&amp;';
  expect(html`<p title="${text}">${text}</p>`.source).toBe(
    `<p title="${expected}">${expected}</p>`,
  );
});

test('nests markup and lists without escaping them twice', () => {
  expect(html`<p>${[html`<i>${'&'}</i>`, '<']}</p>`.source).toBe('<p><i>&amp;</i>&lt;</p>');
});

test('renders null and false as nothing, but keeps 0', () => {
  expect(html`${null}${false}${0}`.source).toBe('0');
});
