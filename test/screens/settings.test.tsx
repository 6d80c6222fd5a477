import { screen } from '@testing-library/react-native';
import { ADVICE_DISCLAIMER, INDEPENDENCE_DISCLAIMER } from '../../src/constants/messages';
import { DARK_COLORS } from '../../src/theme';
import { renderApp } from '../helpers/renderApp';
import {
  openHomeTab,
  pickTime,
  pressButton,
  pressByRole,
  pressField,
  typeInto,
} from '../helpers/screenActions';

async function openSettings(options = {}) {
  const testServices = await renderApp(options);
  await openHomeTab('Settings');
  return testServices;
}

test.each([
  [false, 'Free version'],
  [true, 'Unlocked'],
])('with isUnlocked %s the status is "%s"', async (isUnlocked, status) => {
  await openSettings({ isUnlocked });

  expect(await screen.findByText(status)).toBeVisible();
});

test('a picked default reminder time is shown', async () => {
  await openSettings();

  await pickTime('Default reminder time', '18:30');

  expect(screen.getByText(/^6:30\sPM$/)).toBeVisible();
});

test('a currency found by name becomes the currency of new appliances', async () => {
  await openSettings();
  await pressField('Currency');
  await typeInto('Search currencies', 'norw');
  await pressButton('Norwegian Krone, NOK');

  await openHomeTab('Appliances');
  await pressButton('Add appliance');

  expect(await screen.findByRole('button', { name: 'Currency, NOK' })).toBeVisible();
});

test('choosing Dark recolours the app', async () => {
  await openSettings();

  await pressByRole('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: DARK_COLORS.primary,
  });
});

test('choosing Dark applies to system-drawn UI', async () => {
  const { adapters } = await openSettings();

  await pressByRole('radio', 'Dark');

  expect(adapters.device.state.themePreference).toBe('dark');
});

test.each([
  INDEPENDENCE_DISCLAIMER,
  ADVICE_DISCLAIMER,
  /^Version \d/,
  /no ads, analytics or tracking/,
])('About shows %s', async text => {
  await openSettings();

  await pressButton('About');

  expect(await screen.findByText(text)).toBeVisible();
});

test('About leads to the font licences', async () => {
  await openSettings();
  await pressButton('About');

  await pressButton('Font licences');

  expect(await screen.findByText('SIL Open Font License 1.1')).toBeVisible();
});
