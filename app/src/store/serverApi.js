import { createApi } from '@reduxjs/toolkit/query/react';
import { request } from '../services/api';

/**
 * How screens read and change server data. Each feature adds its own with `injectEndpoints`. An
 * endpoint's `query` gives a path, or `{ url, ...options }` with the options of `request`.
 */
export const serverApi = createApi({
  reducerPath: 'server',
  baseQuery: (query) => (typeof query === 'string' ? request(query) : request(query.url, query)),
  tagTypes: ['Address', 'Brand', 'Buyer', 'Category', 'Order', 'Pincode', 'Product', 'Section'],
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  refetchOnFocus: true,
  endpoints: () => ({}),
});

/** An endpoint for a list that comes a page at a time. Its argument becomes the query string. */
export const pagedQuery = (build, url, providesTags) =>
  build.infiniteQuery({
    query: ({ queryArg, pageParam }) => ({ url, params: { ...queryArg, cursor: pageParam } }),
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: (page) => page.nextCursor ?? undefined,
    },
    providesTags,
  });
