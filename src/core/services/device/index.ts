export type ThemePreference = "system" | "light" | "dark";

export type Appearance = {
  /** Themes what the system draws: keyboards, pickers and the window behind the app. */
  applyTheme(preference: ThemePreference, backgroundColor: string): void;
};

export type HapticFeedback = "selection" | "longPress" | "success" | "error";

export type Haptics = { play(feedback: HapticFeedback): void };

export type Clipboard = { copyText(text: string): Promise<void> };

export type Sharing = {
  shareText(text: string): Promise<void>;
  /** Downloads a JPEG and offers it to the share sheet. Rejects when the download fails. */
  shareImage(image: { url: string; headers?: Record<string, string> }): Promise<void>;
};

export type Links = {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
};

/** A JPEG in a local file. */
export type PickedImage = { uri: string; width: number; height: number };

export type ImagePickOptions = {
  source: "library" | "camera";
  /** The longer side of the result in pixels. A smaller image is not enlarged. */
  maxDimension: number;
  /** Crops the center square. */
  isSquare?: boolean;
  /** The most images that the library may return; 1 by default. */
  selectionLimit?: number;
};

export type ImagePickResult =
  { status: "picked"; images: PickedImage[] } | { status: "cancelled" | "denied" | "unavailable" };

export type ImagePicker = {
  /** Rejects when a chosen image cannot be read. */
  pickImages(options: ImagePickOptions): Promise<ImagePickResult>;
};

export type LocaleSettings = {
  /** ISO 3166-1 alpha-2, such as "US". */
  region: string | null;
  uses24HourClock: boolean;
  /** ISO numbering, as in luxon: 1 is Monday and 7 is Sunday. */
  firstWeekday: number;
};

export type Locale = { getSettings(): LocaleSettings };

export type AppInfo = { version: string; deviceName: string };

export type BiometricKind = "face" | "fingerprint";

export type Biometrics = {
  /** Resolves to null when the phone has no sensor or nothing is enrolled. */
  getEnrolledKind(): Promise<BiometricKind | null>;
  authenticate(): Promise<boolean>;
};

export type ScreenPrivacy = {
  /** Hides the app's content in the app switcher. */
  setEnabled(isEnabled: boolean): Promise<void>;
};

export type PinHasher = { hashPin(pin: string, salt: string): Promise<string> };

export type SystemDialogs = {
  /** Whether a picker or permission dialog that the app opened has sent it to the background. */
  isOpen(): boolean;
};

export type DeviceServices = {
  appearance: Appearance;
  appInfo: AppInfo;
  biometrics: Biometrics;
  clipboard: Clipboard;
  haptics: Haptics;
  imagePicker: ImagePicker;
  links: Links;
  locale: Locale;
  pinHasher: PinHasher;
  screenPrivacy: ScreenPrivacy;
  sharing: Sharing;
  systemDialogs: SystemDialogs;
};
