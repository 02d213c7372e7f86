import type { StreetMap } from '../domain/bundle';

/** The web build moves the bundle's streets here: see tools/metro/transformer.js. */
export declare const streetMap: StreetMap;
