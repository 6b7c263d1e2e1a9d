import { conversation } from './conversation';
import { matching } from './matching';
import { planning } from './planning';
import { settings } from './settings';
import { stats } from './stats';
import { timer } from './timer';
import { wall } from './wall';

// tabs: {name, title, icon, component, useBadgeCount?}; screens: {name, component, isModal?}.
export const FEATURES = [planning, matching, conversation, timer, wall, stats, settings];
