import { render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { WindowOverlay } from '../../src/platform/native/WindowOverlay';

function renderOverlay(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  render(
    <WindowOverlay>
      <Text>Saved</Text>
    </WindowOverlay>,
  );
  return screen.toJSON();
}

test('on iOS, the native overlay does not hide the app from VoiceOver', () => {
  expect(renderOverlay('ios')).toMatchObject({
    type: 'RNSFullWindowOverlay',
    props: { accessibilityContainerViewIsModal: false },
  });
});

test('on Android, the children render without a wrapper', () => {
  expect(renderOverlay('android')).toMatchObject({ type: 'Text', children: ['Saved'] });
});
