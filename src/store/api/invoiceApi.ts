import type { InvoiceLine } from '@/domain';
import { api } from './api';
import { runRequest } from './apiContext';

export const invoiceApi = api.injectEndpoints({
  endpoints: (build) => ({
    // `lineCount` is only part of the cache key, so that editing the draft repeats the request.
    listUninvoicedLines: build.query<InvoiceLine[], { invoiceId: string; lineCount: number }>({
      queryFn: ({ invoiceId }, endpointApi) =>
        runRequest(endpointApi, async ({ functions }) => {
          const { lines } = await functions.call('listUninvoicedLines', { invoiceId });
          return lines;
        }),
    }),
  }),
});
