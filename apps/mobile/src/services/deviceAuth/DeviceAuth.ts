export interface DeviceAuth {
  /** Resolves to false when the device has no passcode. */
  isDeviceSecure(): Promise<boolean>;
  /** Prompts for biometrics or the passcode. Resolves to false on cancellation or failure. */
  authenticate(): Promise<boolean>;
}
