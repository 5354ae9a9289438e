import type {
  CodeReply,
  CodeRequest,
  Profile,
  ProfileChange,
  SignIn,
  VerifyRequest,
} from '@gold-shop/core/accounts/schemas';
import { shopApi } from './shopApi';

export const authApi = shopApi.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<CodeReply, CodeRequest>({
      // After a minute, the user who asks again needs a new e-mail.
      query: (data) => ({ method: 'POST', url: '/auth/code', data, retryWindowMs: 60_000 }),
    }),
    verifyCode: build.mutation<SignIn, VerifyRequest>({
      query: (data) => ({ method: 'POST', url: '/auth/verify', data }),
    }),
    signOutEverywhere: build.mutation<void, void>({
      query: () => ({ method: 'POST', url: '/auth/sign-out-everywhere', data: {} }),
    }),
    profile: build.query<Profile, void>({ query: () => '/account', providesTags: ['Profile'] }),
    changeProfile: build.mutation<Profile, ProfileChange>({
      query: (data) => ({ method: 'PATCH', url: '/account', data }),
      invalidatesTags: (changed) => (changed ? ['Profile'] : []),
      // The e-mail switch moves at once, and moves back if the change fails.
      onQueryStarted({ alarmEmails }, { dispatch, queryFulfilled }): void {
        const { undo } = dispatch(
          authApi.util.updateQueryData('profile', undefined, (profile) => {
            profile.alarmEmails = alarmEmails ?? profile.alarmEmails;
          }),
        );
        queryFulfilled.catch(undo);
      },
    }),
    deleteAccount: build.mutation<void, void>({ query: () => ({ method: 'DELETE', url: '/account' }) }),
  }),
});
