import type { Alarm, AlarmChange, AlarmInput, DeviceTokenInput } from '@gold-shop/core/alarms/schemas';
import { toFailure } from './failure';
import { itemsOf, shopApi } from './shopApi';

const listApi = shopApi.injectEndpoints({
  endpoints: (build) => ({
    alarms: build.query<Alarm[], void>({
      query: () => '/alarms',
      transformResponse: itemsOf<Alarm>,
      providesTags: ['Alarms'],
    }),
  }),
});

type ListEdit = ReturnType<typeof listApi.util.updateQueryData>;

/** Changes the list at once: on a slow network its reload comes long after the save. */
const editList = (edit: (alarms: Alarm[]) => Alarm[]): ListEdit =>
  listApi.util.updateQueryData('alarms', undefined, edit);

const putInList = (saved: Alarm): ListEdit =>
  editList((alarms) =>
    alarms.some(({ id }) => id === saved.id)
      ? alarms.map((alarm) => (alarm.id === saved.id ? saved : alarm))
      : [saved, ...alarms],
  );

/** The alarm behind a refusal: the twin, or the same alarm as another device left it. */
export const conflictingAlarm = (error: unknown): Alarm | undefined =>
  toFailure(error).current as Alarm | undefined;

export const alarmsApi = listApi.injectEndpoints({
  endpoints: (build) => ({
    createAlarm: build.mutation<Alarm, AlarmInput>({
      query: (data) => ({ method: 'POST', url: '/alarms', data }),
      invalidatesTags: ['Alarms'],
      onQueryStarted(_input, { dispatch, queryFulfilled }): void {
        queryFulfilled.then(
          ({ data }) => dispatch(putInList(data)),
          () => {},
        );
      },
    }),
    changeAlarm: build.mutation<Alarm, AlarmChange & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/alarms/${id}`, data }),
      invalidatesTags: ['Alarms'],
      // A switch moves at once, and moves back if the change is refused.
      onQueryStarted(change, { dispatch, queryFulfilled }): void {
        const { undo } = dispatch(
          listApi.util.updateQueryData('alarms', undefined, (alarms) => {
            const alarm = alarms.find(({ id }) => id === change.id);
            if (alarm) alarm.active = change.active ?? alarm.active;
          }),
        );
        queryFulfilled.then(
          ({ data }) => dispatch(putInList(data)),
          ({ error }: { error: unknown }) => {
            undo();
            const current = conflictingAlarm(error);
            if (current) dispatch(putInList(current));
          },
        );
      },
    }),
    deleteAlarm: build.mutation<void, string>({
      // An alarm that another device has deleted is gone too.
      query: (id) => ({
        method: 'DELETE',
        url: `/alarms/${id}`,
        validateStatus: (status) => [204, 404].includes(status),
      }),
      invalidatesTags: ['Alarms'],
      onQueryStarted(id, { dispatch, queryFulfilled }): void {
        queryFulfilled.then(
          () => dispatch(editList((alarms) => alarms.filter((alarm) => alarm.id !== id))),
          () => {},
        );
      },
    }),
    markAlarmsSeen: build.mutation<void, string[]>({
      query: (ids) => ({ method: 'POST', url: '/alarms/seen', data: { ids }, idempotencyKey: null }),
      invalidatesTags: (_reply, error) => (error ? [] : ['Alarms']),
    }),
    bindDevice: build.mutation<void, DeviceTokenInput>({
      query: (data) => ({ method: 'PUT', url: '/device-token', data, idempotencyKey: null }),
    }),
  }),
});

export function unseenIds(alarms: readonly Alarm[] = []): string[] {
  return alarms.filter(({ fired }) => fired === 'unseen').map(({ id }) => id);
}
