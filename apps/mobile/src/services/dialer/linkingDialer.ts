import { getDialString } from '@linden/shared';
import { Linking, Platform } from 'react-native';

import type { Dialer } from './Dialer';

/** canOpenURL checks only the scheme, and never dials. */
const PROBE_URL = 'tel:0';

async function openPhoneUrl(scheme: 'tel' | 'sms', phone: string, query = ''): Promise<void> {
  const result: unknown = await Linking.openURL(`${scheme}:${getDialString(phone)}${query}`);
  // The iOS simulator resolves to false instead of rejecting.
  if (result === false) {
    throw new Error(`No app handles the "${scheme}" scheme`);
  }
}

/** Android follows RFC 5724. Messages on iOS reads the body after an ampersand. */
function formatBodyQuery(body: string): string {
  return `${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(body)}`;
}

export const linkingDialer: Dialer = {
  canCall: () => Linking.canOpenURL(PROBE_URL).catch(() => false),
  openDialer: (phone) => openPhoneUrl('tel', phone),
  openTextMessage: (phone, body) => openPhoneUrl('sms', phone, body && formatBodyQuery(body)),
};
