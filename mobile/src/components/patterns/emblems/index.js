import { desire } from './desire';
import { emotion } from './emotion';
import { love } from './love';
import { mind } from './mind';
import { risk } from './risk';

export const EMBLEMS = { ...mind, ...love, ...desire, ...risk, ...emotion };
