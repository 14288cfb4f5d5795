import { defineCallable } from '../common/defineCallable';

/** The app compares this with the phone's clock. A refusal also tells it that it is outdated. */
export const getServerTime = defineCallable('getServerTime', () => Promise.resolve(Date.now()));
