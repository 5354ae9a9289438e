import type { Concern, PublishRequest } from '@gold-shop/core/prices/publishSchemas';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { toFailure } from '../../api/failure';
import { pricingApi } from '../../api/pricing';

interface Attempt {
  /** Names the button that it came from. */
  source: string;
  request: PublishRequest;
  onPublished(): void;
  /** A colleague changed the same figure first, and the screen now shows it. */
  onConflict?(): void;
}

export interface Publisher {
  send(attempt: Attempt): void;
  /** The `source` of the attempt under way. */
  busyWith?: string;
  failure?: unknown;
  /** An attempt that the server wants confirmed. */
  question?: { concerns: Concern[]; askedAgain: boolean; onConfirm(): void; onCancel(): void };
}

/** Sends publishes one at a time. A confirmation resends the same request with the concerns that were shown. */
export function usePublisher(refetchPricing: () => Promise<unknown>): Publisher {
  const [publish] = pricingApi.usePublishPricesMutation();
  const [state, setState] = useState<Omit<Publisher, 'send'>>({});

  const run = async (attempt: Attempt, confirmedConcerns?: Concern[]): Promise<void> => {
    Keyboard.dismiss();
    // The question stays open until the reply, which may ask again: iOS drops a sheet reopened while it closes.
    setState(({ question }) => ({ busyWith: attempt.source, question }));
    const { error } = await publish({ ...attempt.request, confirmedConcerns });
    if (!error) {
      // Otherwise the emptied form would show the old figures for a moment.
      await refetchPricing();
      attempt.onPublished();
      return setState({});
    }
    const { code, concerns } = toFailure(error);
    if (code === 'record_changed') {
      await refetchPricing();
      attempt.onConflict?.();
    }
    if (!concerns) return setState({ failure: error });
    setState({
      question: {
        concerns,
        askedAgain: confirmedConcerns !== undefined,
        onConfirm: () => void run(attempt, concerns),
        onCancel: () => setState((current) => (current.busyWith ? current : {})),
      },
    });
  };

  return { ...state, send: (attempt) => void (state.busyWith ?? run(attempt)) };
}
