import { Linking } from 'react-native';

import type { Dialer } from './Dialer';

/** canOpenURL checks only the scheme, and never dials. */
const PROBE_URL = 'tel:0';

async function openPhoneUrl(scheme: 'tel' | 'sms', phone: string): Promise<void> {
  const result: unknown = await Linking.openURL(`${scheme}:${phone.replace(/[^\d+]/g, '')}`);
  // The iOS simulator resolves to false instead of rejecting.
  if (result === false) {
    throw new Error(`No app handles the "${scheme}" scheme`);
  }
}

export const linkingDialer: Dialer = {
  canCall: () => Linking.canOpenURL(PROBE_URL).catch(() => false),
  openDialer: (phone) => openPhoneUrl('tel', phone),
  openTextMessage: (phone) => openPhoneUrl('sms', phone),
};
