/** What a script can do to the browser preview, through `window.sopanPreview`. */
export interface PreviewControls {
  signIn: (customToken: string) => Promise<void>;
  /** Signs out, clears the storage and mounts the app again, without reloading the bundle. */
  resetApp: () => Promise<void>;
  /** True once a membership is active and its navigator is mounted. */
  isReady: () => boolean;
  navigate: (routeName: string, params?: object) => void;
  setOnline: (isOnline: boolean) => void;
  openUrl: (url: string) => void;
  /** Imitates the phone's text size setting; 1.3 is 130%. */
  setTextScale: (textScale: number) => void;
}

declare global {
  interface Window {
    sopanPreview: PreviewControls;
  }
}
