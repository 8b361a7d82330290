import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { ExpoLinkOpener } from './ExpoLinkOpener';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const MAPS_PREFIX = Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q=';

describe('ExpoLinkOpener', () => {
  const linkOpener = new ExpoLinkOpener();

  it('passes url to the system unchanged', async () => {
    await linkOpener.openUrl('tel:2025550142,12');
    expect(openURL).toHaveBeenLastCalledWith('tel:2025550142,12');
  });

  it('rejects when no app handles url', async () => {
    jest.mocked(openURL).mockRejectedValueOnce(new Error('No handler'));
    await expect(linkOpener.openUrl('tel:2025550142')).rejects.toThrow('No handler');
  });

  it('percent-encodes address in the maps URL of the platform', async () => {
    await linkOpener.openDirections('5th & Elm #2');
    expect(openURL).toHaveBeenLastCalledWith(`${MAPS_PREFIX}5th%20%26%20Elm%20%232`);
  });

  it('joins the lines of address with commas', async () => {
    await linkOpener.openDirections('Clinic,\nElm\nLakeside');
    expect(openURL).toHaveBeenLastCalledWith(`${MAPS_PREFIX}Clinic%2C%20Elm%2C%20Lakeside`);
  });

  it('writes text to the clipboard', async () => {
    await linkOpener.copyText('202 555 0142');
    expect(setStringAsync).toHaveBeenLastCalledWith('202 555 0142');
  });
});
