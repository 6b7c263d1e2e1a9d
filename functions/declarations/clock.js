import { getServerTime as handleGetServerTime } from '../handlers/clock/getServerTime.js';
import { defineCallable } from '../runtime.js';

export const getServerTime = defineCallable(handleGetServerTime);
