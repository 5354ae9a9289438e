import type {
  CodeReply,
  CodeRequest,
  Profile,
  ProfileChange,
  SignIn,
  VerifyRequest,
} from '@gold-shop/core/api/accounts';
import { shopApi } from './shopApi';

export const authApi = shopApi.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<CodeReply, CodeRequest>({
      query: (data) => ({ method: 'POST', url: '/auth/code', data }),
    }),
    verifyCode: build.mutation<SignIn, VerifyRequest>({
      query: (data) => ({ method: 'POST', url: '/auth/verify', data }),
    }),
    revokeSession: build.mutation<void, void>({
      query: () => ({ method: 'POST', url: '/auth/sign-out', data: {} }),
    }),
    profile: build.query<Profile, void>({ query: () => '/account', providesTags: ['Profile'] }),
    changeProfile: build.mutation<Profile, ProfileChange>({
      query: (data) => ({ method: 'PATCH', url: '/account', data }),
      invalidatesTags: ['Profile'],
    }),
    deleteAccount: build.mutation<void, void>({ query: () => ({ method: 'DELETE', url: '/account' }) }),
  }),
});
