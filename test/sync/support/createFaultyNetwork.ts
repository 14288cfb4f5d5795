import { createObservable } from '@/dev/fakes/createObservable';
import { AppError } from '@/domain';
import type { CoreServices } from '@/src/services/Services';

export const REQUEST_FAULTS = ['dropped', 'reply_lost', 'duplicated', 'delayed'] as const;
export type RequestFault = (typeof REQUEST_FAULTS)[number] | null;

type RemoteServices = Pick<CoreServices, 'database' | 'functions' | 'mediaStore'>;

/** Wraps `remote` so that the link can drop, and each request suffers the next of `faults`. */
export function createFaultyNetwork({ database, functions, mediaStore }: RemoteServices) {
  const isNetworkConnected = createObservable(true);
  const faults: RequestFault[] = [];
  const delayedRequests: (() => Promise<unknown>)[] = [];
  let requestCount = 0;

  async function sendRequest<Result>(request: () => Promise<Result>): Promise<Result> {
    if (!isNetworkConnected.getValue())
      throw new AppError('network', 'isNetworkConnected is false.');
    requestCount += 1;
    const fault = faults.shift();
    if (!fault) return request();
    if (fault === 'duplicated') return (await Promise.all([request(), request()]))[1];
    if (fault === 'reply_lost') await request();
    if (fault === 'delayed') delayedRequests.push(request);
    throw new AppError('timeout', `Injected fault: ${fault}.`);
  }

  const watchDocuments: typeof database.watchDocuments = (query, onResult, onError) => {
    let reportLatest = () => {};
    const reportIfConnected = () => isNetworkConnected.getValue() && reportLatest();
    const stopWatchingLink = isNetworkConnected.subscribe(reportIfConnected);
    const stopWatchingQuery = database.watchDocuments(
      query,
      (...result) => {
        reportLatest = () => onResult(...result);
        reportIfConnected();
      },
      (error) => {
        reportLatest = () => onError(error);
        reportIfConnected();
      },
    );
    return () => {
      stopWatchingLink();
      stopWatchingQuery();
    };
  };

  const services: RemoteServices & Pick<CoreServices, 'network'> = {
    database: {
      ...database,
      watchDocuments,
      writeDocuments: (writes) => sendRequest(() => database.writeDocuments(writes)),
      // The real listeners never lose their connection here.
      reconnect: () => Promise.resolve(),
    },
    functions: { call: (name, input) => sendRequest(() => functions.call(name, input)) },
    mediaStore: { ...mediaStore, put: (key, file) => sendRequest(() => mediaStore.put(key, file)) },
    network: { watchConnection: isNetworkConnected.watchValue },
  };

  return {
    services,
    isNetworkConnected,
    faults,
    getRequestCount: () => requestCount,
    /** The server may refuse these, since it has moved on. */
    deliverDelayedRequests: () =>
      Promise.allSettled(delayedRequests.splice(0).map((request) => request())),
  };
}
