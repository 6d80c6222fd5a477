import { html } from '../../../src/domain/export/pdf/html';

test('a string cannot open a tag, an entity or end a quoted attribute', () => {
  expect(String(html`<b>${`<>&"'`}</b>`)).toBe('<b>&#60;&#62;&#38;&#34;&#39;</b>');
});

test('a nested fragment is not escaped a second time', () => {
  expect(String(html`<b>${html`<i>${'&'}</i>`}</b>`)).toBe('<b><i>&#38;</i></b>');
});

test('each item of an array is escaped', () => {
  expect(String(html`<b>${['<', ['>']]}</b>`)).toBe('<b>&#60;&#62;</b>');
});

test('null and false yield nothing, and zero is kept', () => {
  expect(String(html`<b>${null}${false}${0}</b>`)).toBe('<b>0</b>');
});
