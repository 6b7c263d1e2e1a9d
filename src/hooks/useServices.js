import { createId } from '../services/ids';
import { getServices } from '../stores/runtime';

/** Returns the value of App's `services` prop. */
export const useServices = () => getServices();

export const useIdGenerator = () => createId;
