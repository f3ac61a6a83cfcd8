import { Platform } from 'react-native';

/** Many Android share sheets have no way to save a file, so those steps name only apps. */
export function listKeepingSteps(): string[] {
  return [
    'Tap "Choose where to keep it".',
    Platform.OS === 'android'
      ? 'Choose Drive, or choose your email and send the file to yourself.'
      : 'Choose "Save to Files", then iCloud Drive. Or choose Mail and send the file to yourself.',
  ];
}

export function listOpeningSteps(): string[] {
  return [
    ...(Platform.OS === 'android'
      ? [
          'Find the file in Drive or in your email. Its name starts with "linden-backup".',
          'Tap the file and choose Linden. If Linden is not offered, tap Share or "Send a copy", then Linden.',
        ]
      : [
          'Find the file in Files or in your email. Its name starts with "linden-backup".',
          'Touch and hold the file. Tap Share, then Linden. It can be under More.',
        ]),
    'Linden shows what is in the file. Tap "Restore".',
  ];
}
