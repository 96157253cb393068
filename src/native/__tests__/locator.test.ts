import AsyncStorage from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import * as permissions from 'react-native-permissions';
import { createLocator } from '../locator';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

const { ACCESS_COARSE_LOCATION: COARSE, ACCESS_FINE_LOCATION: FINE } =
  permissions.PERMISSIONS.ANDROID;
const MINUTE = 60_000;

const reading = (accuracy, age = 0) => ({
  coords: { latitude: 53.8, longitude: -1.5, accuracy },
  timestamp: Date.now() - age,
});
const found = accuracyM => ({ status: 'found', fix: { lat: 53.8, lng: -1.5, accuracyM } });
const answers = position => succeed => succeed(position);
const timesOut = (_succeed, fail) => fail({ code: 3 });
const accuraciesTried = () =>
  Geolocation.getCurrentPosition.mock.calls.map(call => call[2].enableHighAccuracy);

function androidGranting(...granted) {
  const statusOf = name => (granted.includes(name) ? 'granted' : 'denied');
  Platform.OS = 'android';
  permissions.check.mockImplementation(async name => statusOf(name));
  permissions.requestMultiple.mockImplementation(async names =>
    Object.fromEntries(names.map(name => [name, statusOf(name)])),
  );

  return createLocator();
}

function iosGranting(status, accuracy = 'full') {
  Platform.OS = 'ios';
  permissions.check.mockResolvedValue(status);
  permissions.request.mockResolvedValue(status);
  permissions.checkLocationAccuracy.mockResolvedValue(accuracy);
  permissions.requestLocationAccuracy.mockResolvedValue(accuracy);

  return createLocator();
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  Geolocation.getCurrentPosition.mockImplementation(answers(reading(12)));
  Geolocation.watchPosition.mockReturnValue(7);
});

afterEach(() => jest.useRealTimers());

describe('when the precise fix times out indoors', () => {
  it('tries a coarser one', async () => {
    Geolocation.getCurrentPosition.mockImplementationOnce(timesOut);

    expect(await androidGranting(COARSE, FINE).locate('precise')).toEqual(found(12));
    expect(accuraciesTried()).toEqual([true, false]);
  });

  it('says "no fix" after a second failure', async () => {
    Geolocation.getCurrentPosition.mockImplementation(timesOut);

    expect(await androidGranting(COARSE, FINE).locate('precise')).toEqual({ status: 'no_fix' });
    expect(accuraciesTried()).toEqual([true, false]);
  });
});

describe('when the phone answers with an old position', () => {
  beforeEach(() => {
    Geolocation.getCurrentPosition.mockImplementation(answers(reading(5, 10 * MINUTE)));
  });

  it('waits for a fresh one, then stops listening', async () => {
    const result = iosGranting('granted').locate('precise');
    await jest.advanceTimersByTimeAsync(1000);

    const [report] = Geolocation.watchPosition.mock.lastCall;
    report(reading(5, 10 * MINUTE));
    report(reading(30));

    expect(await result).toEqual(found(30));
    expect(Geolocation.clearWatch).toHaveBeenCalledWith(7);
  });

  it('says "no fix" sooner than use it', async () => {
    const result = iosGranting('granted').locate('precise');
    await jest.advanceTimersByTimeAsync(MINUTE);

    expect(await result).toEqual({ status: 'no_fix' });
    expect(Geolocation.clearWatch).toHaveBeenCalledTimes(2);
  });

  it('accepts minutes of age under an approximate grant, which offers nothing newer', async () => {
    expect(await iosGranting('granted', 'reduced').locate('approximate')).toEqual(found(5));
  });
});

describe('on Android', () => {
  it('asks only for approximate location when that is enough', async () => {
    await androidGranting(COARSE).locate('approximate');

    expect(permissions.requestMultiple.mock.calls).toEqual([[[COARSE]]]);
  });

  it('makes do when the member grants only approximate location', async () => {
    expect(await androidGranting(COARSE).locate('precise')).toEqual(found(12));
    expect(permissions.requestMultiple).toHaveBeenCalledWith([COARSE, FINE]);
    expect(accuraciesTried()).toEqual([false]);
  });

  it('tells a refusal from a question never asked', async () => {
    const locator = androidGranting();

    expect(await locator.permission()).toBe('unasked');
    expect(await locator.locate('precise')).toEqual({ status: 'denied' });
    expect(await locator.permission()).toBe('denied');
    expect(await androidGranting(COARSE).permission()).toBe('granted');
    expect(accuraciesTried()).toEqual([]);
  });

  it('shows one prompt at a time', async () => {
    const locator = androidGranting(COARSE);
    permissions.requestMultiple.mockReturnValueOnce(new Promise(() => {}));

    void locator.locate('approximate');
    void locator.locate('precise');
    await jest.advanceTimersByTimeAsync(1000);

    expect(permissions.requestMultiple).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  it.each([
    ['denied', 'unasked'],
    ['blocked', 'denied'],
    ['granted', 'granted'],
  ])('reads "%s" as %s without prompting', async (status, expected) => {
    expect(await iosGranting(status).permission()).toBe(expected);
    expect(permissions.request).not.toHaveBeenCalled();
  });

  it('reports a refusal', async () => {
    expect(await iosGranting('blocked').locate('precise')).toEqual({ status: 'denied' });
  });

  it('does not ask for full accuracy when approximate is enough', async () => {
    await iosGranting('granted', 'reduced').locate('approximate');

    expect(permissions.requestLocationAccuracy).not.toHaveBeenCalled();
  });

  it('makes do when the prompt for full accuracy cannot be shown', async () => {
    const locator = iosGranting('granted', 'reduced');
    permissions.requestLocationAccuracy.mockRejectedValue(new Error('Prompt declined'));

    expect(await locator.locate('precise')).toEqual(found(12));
    expect(accuraciesTried()).toEqual([false]);
  });
});
