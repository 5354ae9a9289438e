import { useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { WebView, type WebViewProps } from 'react-native-webview';
import { passageOf, webAddress } from './bankPageRules';
import { KeyboardAvoider } from './keyboard';

export interface BankPageProps {
  paymentUrl: string;
  /** Shown until the page is. */
  placeholder: ReactElement;
  /** The site now in view, which a web view has no address bar to show. */
  onSite(host: string): void;
  onAppLink(url: string): void;
  /** The page has finished or died. That says nothing about the payment: only the order does. */
  onEnd(): void;
}

/** The bank's 3D Secure page, top-level in a web view. It is never reloaded. */
export function BankPage({ paymentUrl, placeholder, onSite, onAppLink, onEnd }: BankPageProps): ReactElement {
  const view = useRef<WebView>(null);
  const lastAppLink = useRef<string>(undefined);

  const openOutside = (url: string): void => {
    lastAppLink.current = url;
    // Android waits only 250 ms to hear whether to load a link. That answer must not queue behind starting an app.
    queueMicrotask(() => onAppLink(url));
  };
  const follow = (url: string): boolean => {
    const passage = passageOf(url, paymentUrl);
    if (passage.to === 'result') onEnd();
    if (passage.to === 'system') openOutside(passage.url);
    return passage.to === 'view';
  };

  // When that answer is late, or a form posts to the app's link, Android tries to load the link as a page.
  const recoverOrEnd: WebViewProps['onError'] = (event) => {
    const passage = passageOf(event.nativeEvent.url, paymentUrl);
    if (passage.to !== 'system') return onEnd();
    event.preventDefault();
    if (Platform.OS === 'android') view.current?.goBack();
    if (passage.url !== lastAppLink.current) openOutside(passage.url);
  };

  return (
    // The iOS web view makes room for the keyboard by itself.
    <KeyboardAvoider behavior="padding" enabled={Platform.OS === 'android'} style={{ flex: 1 }}>
      <WebView
        ref={view}
        source={{ uri: paymentUrl }}
        // The library would hand whatever is off this list to the system unseen.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => follow(url)}
        // Android does not ask before a POST, so the result page may be reported only once it loads.
        onNavigationStateChange={({ url }) => {
          const page = webAddress(url);
          if (page && follow(url)) onSite(page.hostname);
        }}
        // A second window opens outside the app, so that the challenge stays as it is.
        onOpenWindow={({ nativeEvent: { targetUrl } }) => {
          if (follow(targetUrl) && webAddress(targetUrl)) openOutside(targetUrl);
        }}
        onError={recoverOrEnd}
        onRenderProcessGone={onEnd}
        onContentProcessDidTerminate={onEnd}
        startInLoadingState
        renderLoading={() => placeholder}
        renderError={() => placeholder}
        allowsLinkPreview={false}
        saveFormDataDisabled
      />
    </KeyboardAvoider>
  );
}
