import type { ContentBundle } from "./types";

/** Written to `bundle/` by `npm run content:build`. */
export declare const contentBundle: ContentBundle;
