import type { Alarm, AlarmChange, AlarmInput } from '@gold-shop/core/api/alarms';
import { itemsOf, shopApi } from './shopApi';

export const alarmsApi = shopApi.injectEndpoints({
  endpoints: (build) => ({
    alarms: build.query<Alarm[], void>({
      query: () => '/alarms',
      transformResponse: itemsOf<Alarm>,
      providesTags: ['Alarms'],
    }),
    createAlarm: build.mutation<Alarm, AlarmInput>({
      query: (data) => ({ method: 'POST', url: '/alarms', data }),
      invalidatesTags: ['Alarms'],
    }),
    changeAlarm: build.mutation<Alarm, AlarmChange & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/alarms/${id}`, data }),
      invalidatesTags: ['Alarms'],
    }),
    deleteAlarm: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: `/alarms/${id}` }),
      invalidatesTags: ['Alarms'],
    }),
  }),
});
