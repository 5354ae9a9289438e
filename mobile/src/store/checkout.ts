import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A tap on Pay whose outcome this device has yet to learn. */
export interface Attempt {
  userId: string;
  /** A quote becomes at most one order, so this finds the order even if the reply that named it was lost. */
  quoteId: string;
  orderId: string | null;
  /** The bank's page opens once. Until it has, nothing can have been charged. */
  bankOpened: boolean;
}

interface CheckoutState {
  attempts: Attempt[];
  addressId: string | null;
  /** The terms that Checkout has shown since the last payment began; null if the shop had none. */
  shownTermsId?: string | null;
}

const initialState: CheckoutState = { attempts: [], addressId: null };

export const checkoutSlice = createSlice({
  name: 'checkout',
  initialState,
  reducers: {
    addressChosen(state, { payload }: PayloadAction<string>) {
      state.addressId = payload;
    },
    termsShown(state, { payload }: PayloadAction<string | null>) {
      state.shownTermsId = payload;
    },
    attemptNoted({ attempts }, { payload }: PayloadAction<Omit<Attempt, 'bankOpened'>>) {
      const known = attempts.find(({ quoteId }) => quoteId === payload.quoteId);
      if (known) known.orderId ??= payload.orderId;
      else attempts.push({ ...payload, bankOpened: false });
    },
    bankPageOpened(state, { payload: orderId }: PayloadAction<string>) {
      const attempt = state.attempts.find((other) => other.orderId === orderId);
      if (attempt) attempt.bankOpened = true;
      delete state.shownTermsId;
    },
    attemptEnded(state, { payload: quoteId }: PayloadAction<string>) {
      state.attempts = state.attempts.filter((attempt) => attempt.quoteId !== quoteId);
    },
  },
});

export const { addressChosen, termsShown, attemptNoted, bankPageOpened, attemptEnded } =
  checkoutSlice.actions;
