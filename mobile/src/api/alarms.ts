import type { Alarm, AlarmChange, AlarmInput, DeviceTokenInput } from '@gold-shop/core/alarms/schemas';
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
      // A switch moves at once, and moves back if the change is refused.
      onQueryStarted(change, { dispatch, queryFulfilled }): void {
        const { undo } = dispatch(
          alarmsApi.util.updateQueryData('alarms', undefined, (alarms) => {
            const alarm = alarms.find(({ id }) => id === change.id);
            if (alarm) alarm.active = change.active ?? alarm.active;
          }),
        );
        queryFulfilled.catch(undo);
      },
    }),
    deleteAlarm: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: `/alarms/${id}` }),
      invalidatesTags: ['Alarms'],
    }),
    bindDevice: build.mutation<void, DeviceTokenInput>({
      query: (data) => ({ method: 'PUT', url: '/device-token', data }),
    }),
  }),
});
