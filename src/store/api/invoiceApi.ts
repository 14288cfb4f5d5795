import { toAppErrorData, type InvoiceLine } from '../../../domain';
import { api } from './api';
import { getApiContext } from './apiContext';

export const invoiceApi = api.injectEndpoints({
  endpoints: (build) => ({
    // `lineCount` is only part of the cache key, so that editing the draft repeats the request.
    listUninvoicedLines: build.query<InvoiceLine[], { invoiceId: string; lineCount: number }>({
      queryFn: ({ invoiceId }, endpointApi) => {
        const { functions } = getApiContext(endpointApi).extra;
        return functions.call('listUninvoicedLines', { invoiceId }).then(
          ({ lines }) => ({ data: lines }),
          (cause: unknown) => ({ error: toAppErrorData(cause) }),
        );
      },
    }),
  }),
});
