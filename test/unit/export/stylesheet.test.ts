import { getPageFormat } from '../../../src/domain/export/pdf/pageFormat';
import { renderStylesheet } from '../../../src/domain/export/pdf/stylesheet';
import { LIGHT_COLORS } from '../../../src/theme';

test('the print colors equal the tokens of the light theme', () => {
  const stylesheet = renderStylesheet(getPageFormat('US')).join('');
  const printColors = [...stylesheet.matchAll(/--(\w+): (#\w+)/g)].map(([, token, color]) => [
    token,
    color.toUpperCase(),
  ]);

  expect(printColors).not.toHaveLength(0);
  expect(LIGHT_COLORS).toMatchObject(Object.fromEntries(printColors));
});
