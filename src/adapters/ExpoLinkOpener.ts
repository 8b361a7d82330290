import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { LinkOpener } from '../ports/LinkOpener';

export class ExpoLinkOpener implements LinkOpener {
  /** Does not ask `canOpenURL`, which is false for an installed app whose scheme the manifest does not list. */
  async openUrl(url: string): Promise<void> {
    await openURL(url);
  }

  async openDirections(address: string): Promise<void> {
    const query = encodeURIComponent(address.replace(/,?\s*\n\s*/g, ', '));
    await this.openUrl(
      Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${query}` : `geo:0,0?q=${query}`,
    );
  }

  async copyText(text: string): Promise<void> {
    await setStringAsync(text);
  }
}
