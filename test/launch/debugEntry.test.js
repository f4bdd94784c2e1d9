import {screen} from '@testing-library/react-native';
import {TurboModuleRegistry} from 'react-native';
import {loadEntryPoint} from './loadEntryPoint';

jest
  .spyOn(TurboModuleRegistry.getEnforcing('SourceCode'), 'getConstants')
  .mockReturnValue({
    scriptURL: 'http://127.0.0.2:8081/dev/index.bundle?dev=true',
  });
const {launchApp, sendRequest} = loadEntryPoint(() =>
  require('../../dev/index'),
);

it('calls the API on the host that served the bundle', async () => {
  await launchApp();
  await screen.findByText('Continue with Google');

  expect(sendRequest.mock.lastCall[0].baseURL).toBe('http://127.0.0.2:3000');
});
