import type { Scene } from '../scene';
import { toronto } from './toronto';

export const SCENES: Record<string, Scene> = {
  toronto,
};
