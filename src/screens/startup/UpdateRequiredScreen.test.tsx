import { screen, userEvent } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { storeUrls } from '../../../app.json';
import { createSignedInDevice } from '../../../test/createTestDevice';
import { renderApp } from '../../../test/renderApp';
import { RootStack } from '../../navigation/RootStack';
import { UpdateRequiredScreen } from './UpdateRequiredScreen';

afterEach(() => jest.restoreAllMocks());

it.each(['ios', 'android'])('opens the configured store address on %s', async platform => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const route = <RootStack.Screen name="UpdateRequired" component={UpdateRequiredScreen} />;
  renderApp(await createSignedInDevice(), route, { name: 'UpdateRequired' });
  jest.replaceProperty(Platform, 'OS', platform);

  await userEvent.press(screen.getByRole('button', { name: 'Open the store' }));

  expect(openUrl).toHaveBeenLastCalledWith(storeUrls[platform]);
});
