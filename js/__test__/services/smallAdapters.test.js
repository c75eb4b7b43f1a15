import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {getLocales} from 'expo-localization';
import {composeAsync, isAvailableAsync} from 'expo-mail-composer';
import HapticFeedback from 'react-native-haptic-feedback';
import Share from 'react-native-share';
import {captureRef} from 'react-native-view-shot';
import {haptics} from '../../services/haptics';
import '../../services/keyValueStorage';
import {readLocale} from '../../services/locale';
import {mailComposer} from '../../services/mailComposer';
import {createNetworkStatus} from '../../services/networkStatus';
import {shareSheet} from '../../services/shareSheet';
import {viewCapture} from '../../services/viewCapture';

jest.mock('@react-native-async-storage/async-storage', () => ({createAsyncStorage: jest.fn()}));
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn(), addEventListener: jest.fn()}));
jest.mock('expo-localization', () => ({getLocales: jest.fn()}));
jest.mock('expo-mail-composer', () => ({composeAsync: jest.fn(), isAvailableAsync: jest.fn()}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

it('keyValueStorage opens the database of the first release', () => {
  expect(createAsyncStorage).toHaveBeenCalledWith('turcica');
});

describe('networkStatus', () => {
  it('turns the reachability request off', () => {
    createNetworkStatus();
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  it.each([
    [true, true],
    [false, false],
    [null, false],
  ])('reports isConnected %s as %s', (isConnected, expected) => {
    const listener = jest.fn();
    createNetworkStatus().subscribe(listener);
    NetInfo.addEventListener.mock.lastCall[0]({isConnected, isInternetReachable: false});
    expect(listener).toHaveBeenCalledWith(expected);
  });
});

describe('shareSheet', () => {
  const FILE = {uri: 'file:///cache/report.pdf', mimeType: 'application/pdf'};

  it('asks the library to treat cancelling as success', async () => {
    await shareSheet.shareFile(FILE);
    expect(Share.open).toHaveBeenCalledWith({url: FILE.uri, type: FILE.mimeType, failOnCancel: false});
  });

  it('passes on a failure', async () => {
    Share.open.mockRejectedValueOnce(new Error('not_available'));
    await expect(shareSheet.shareFile(FILE)).rejects.toThrow('not_available');
  });
});

describe('mailComposer', () => {
  it.each(['sent', 'saved', 'cancelled'])('attaches the file and resolves on the status %s', async (status) => {
    composeAsync.mockResolvedValue({status});
    await mailComposer.composeMail({subject: 'Report', body: '', attachmentUri: 'file:///report.pdf'});
    expect(composeAsync.mock.lastCall[0].attachments).toEqual(['file:///report.pdf']);
  });

  it('reports a device without a mail account', async () => {
    isAvailableAsync.mockResolvedValue(false);
    expect(await mailComposer.isAvailable()).toBe(false);
  });
});

it("viewCapture asks for a data URI under the library's name for JPEG", () => {
  viewCapture.captureView({}, {format: 'jpeg', quality: 0.9});
  expect(captureRef.mock.lastCall[1]).toEqual({format: 'jpg', quality: 0.9, result: 'data-uri'});
});

it('haptics marks a placement with a light impact', () => {
  haptics.trigger('placement');
  expect(HapticFeedback.trigger).toHaveBeenCalledWith('impactLight');
});

it.each([
  [',', ','],
  [null, '.'],
])('readLocale maps the decimalSeparator %s to "%s"', (decimalSeparator, expected) => {
  getLocales.mockReturnValue([{languageTag: 'de-DE', decimalSeparator, regionCode: 'DE'}]);
  expect(readLocale().decimalSeparator).toBe(expected);
});
