import { createObservable } from '@/dev/fakes/createObservable';

/** Describes the newest action that a phone would have handed to another app. */
export const previewNotice = createObservable('');
