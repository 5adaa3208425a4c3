import { format } from 'node:util';
import { Dimensions } from 'react-native';
import { disk } from './disk';
import { network } from './network';
import { notifications } from './notifications';

// The stack navigator and react-native-modal read InteractionManager, which React Native 0.86 still has.
const EXPECTED = /^InteractionManager has been deprecated/;

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE, screen: PHONE });

const complaints = [];
for (const level of ['error', 'warn'])
  jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(format(...parts)));

// Answers arrive over a real socket, at times that no `act` can enclose.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  jest.useRealTimers();
  await require('./phone').closeApp();
  disk.reset();
  network.reset();
  notifications.reset();
  jest.clearAllMocks();
  expect(complaints.splice(0).filter((text) => !EXPECTED.test(text))).toEqual([]);
});
