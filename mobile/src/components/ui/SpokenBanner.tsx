import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { announce } from '../../platform/feedback';
import { Banner } from './Marks';

/** A banner that a phone's screen reader speaks as it appears or changes. */
export function SpokenBanner(props: ComponentProps<typeof Banner>): ReactElement {
  const spoken = [props.title, props.message].filter(Boolean).join('. ');
  useEffect(() => announce(spoken), [spoken]);
  return <Banner {...props} />;
}
