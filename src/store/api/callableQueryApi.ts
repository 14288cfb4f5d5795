import type { CallableInput, CallableName } from '@/domain';
import { api } from './api';
import { runRequest } from './apiContext';

export const callableQueryApi = api.injectEndpoints({
  endpoints: (build) => ({
    queryFunction: build.query<unknown, { name: CallableName; input: CallableInput<CallableName> }>(
      {
        queryFn: ({ name, input }, endpointApi) =>
          runRequest(endpointApi, ({ functions }) => functions.call(name, input)),
      },
    ),
  }),
});
