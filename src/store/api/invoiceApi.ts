import type { CallableOutput } from '@/domain';
import { api } from './api';
import { runRequest } from './apiContext';

export const invoiceApi = api.injectEndpoints({
  endpoints: (build) => ({
    // `revision` is only part of the cache key, so that editing the draft repeats the request.
    listUninvoicedLines: build.query<
      CallableOutput<'listUninvoicedLines'>,
      { invoiceId: string; revision: number }
    >({
      queryFn: ({ invoiceId }, endpointApi) =>
        runRequest(endpointApi, ({ functions }) =>
          functions.call('listUninvoicedLines', { invoiceId }),
        ),
    }),
  }),
});
