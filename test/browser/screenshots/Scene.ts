import type { AppPage } from "../support/createAppPage";

/** One screen in one state. Each file in scenes/ exports an array of these as `scenes`. */
export interface Scene {
  /** The start of the image file names, such as "dashboard-offline". */
  readonly name: string;
  /** Resolves when the page shows the state. */
  readonly arrange: (appPage: AppPage) => Promise<unknown>;
  /** In any other scene, an error in the page fails the run. */
  readonly expectsPageError?: boolean;
  /** Runs before each variant's capture, for what a resize undoes, such as a scroll position. */
  readonly beforeCapture?: (appPage: AppPage) => Promise<void>;
}
