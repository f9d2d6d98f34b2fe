import type { Random } from './primitives/random';

export const SCENE_WIDTH = 390;
export const SCENE_HEIGHT = 844;

/** Scene coordinates are points, with y = 0 on the horizon and negative y above it. */
export interface Scene {
  /** Gradient stops from the top of the screen to the horizon. */
  skyColors: string[];
  cloudColor: string;
  /** Center of the afterglow on the horizon. */
  sunX: number;
  layout?: Layout;
  /** Layers above the horizon, back to front. The water reflects them. */
  drawLayers(random: Random): string[];
  /** Layers drawn over the water, without a reflection. */
  drawForeground?(random: Random): string[];
}

/** Screen coordinates in points. */
export interface Layout {
  horizonY: number;
  fadeStartY: number;
  fadeEndY: number;
}

export const HOME_LAYOUT: Layout = { horizonY: 318, fadeStartY: 318, fadeEndY: 660 };
export const ONBOARDING_LAYOUT: Layout = { horizonY: 370, fadeStartY: 410, fadeEndY: 520 };
