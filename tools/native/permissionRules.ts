/** The words by which the privacy page discloses each permission of the Android release. */
const DISCLOSURES = new Map([
  ['android.permission.POST_NOTIFICATIONS', 'notifications'],
  ['android.permission.RECEIVE_BOOT_COMPLETED', 'run at start-up'],
  ['android.permission.USE_BIOMETRIC', 'fingerprint'],
  ['android.permission.USE_FINGERPRINT', 'fingerprint'],
  ['android.permission.VIBRATE', 'vibration'],
  ['android.permission.WAKE_LOCK', 'stay awake'],
]);

/** AndroidX declares this to keep the app's own broadcasts private. It grants no access. */
const INTERNAL_PERMISSION = 'app.linden.mobile.DYNAMIC_RECEIVER_NOT_EXPORTED_PERMISSION';

/** Returns one message per difference between `permissions` and the privacy page. */
export function findPermissionViolations(permissions: string[], privacyPage: string): string[] {
  const isDisclosed = (permission: string) => {
    const phrase = DISCLOSURES.get(permission);
    return phrase !== undefined && privacyPage.toLowerCase().includes(phrase);
  };

  return [
    ...permissions
      .filter((permission) => permission !== INTERNAL_PERMISSION && !isDisclosed(permission))
      .map((permission) => `The privacy page does not disclose ${permission}`),
    ...[...DISCLOSURES.keys()]
      .filter((permission) => !permissions.includes(permission))
      .map((permission) => `The app does not request ${permission}`),
  ];
}
