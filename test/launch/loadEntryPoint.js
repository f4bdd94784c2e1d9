/* global jest */
import {configure, renderAsync} from '@testing-library/react-native';
import axios from 'axios';
import {AppRegistry} from 'react-native';

// The first render also evaluates React Native's lazy modules.
configure({asyncUtilTimeout: 20_000});

/**
 * Evaluates an entry point while the server is unreachable. Returns `sendRequest`, the mock that
 * receives its HTTP requests, and `launchApp`, which mounts the component that it registered as `main`.
 */
export const loadEntryPoint = requireEntryPoint => {
  const sendRequest = jest.fn(async () => {
    throw new axios.AxiosError('Network Error', axios.AxiosError.ERR_NETWORK);
  });
  axios.defaults.adapter = sendRequest;
  global.WebSocket = jest.fn(() => ({close: () => {}}));
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  requireEntryPoint();
  const [, getRoot] = registerComponent.mock.calls.findLast(
    ([name]) => name === 'main',
  );
  const Root = getRoot();
  return {sendRequest, launchApp: () => renderAsync(<Root />)};
};
