export interface Clock {
  /** UTC, by the phone's clock, which may be wrong. */
  getNowMs(): number;
  /** Returns the cancel function. */
  scheduleTimeout(callback: () => void, delayMs: number): () => void;
}

export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  /** ISO 3166-1 alpha-2 code of the phone's region setting. */
  countryCode: string | null;
  usesMetricUnits: boolean;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface Device {
  readonly appVersion: string;
  getLocale(): DeviceLocale;
  createUuid(): string;
  /** Called when the first screen is ready. */
  hideSplashScreen(): void;
  openSystemSettings(): Promise<void>;
  /** Reports moves between foreground and background. Returns the unsubscribe function. */
  subscribeToAppState(listener: (isForeground: boolean) => void): () => void;
  /** Returns the unsubscribe function. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
}
