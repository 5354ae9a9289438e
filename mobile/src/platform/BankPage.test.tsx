import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { BankPage } from './BankPage';

const APP_LINK = 'bankapp://approve?id=1';

function atBank() {
  const [onAppLink, onEnd, goBack, preventDefault] = [jest.fn(), jest.fn(), jest.fn(), jest.fn()];
  render(<BankPage paymentUrl="https://shop.example/pay/start/1" onAppLink={onAppLink} onEnd={onEnd} />, {
    createNodeMock: () => ({ goBack }),
  });
  const page = screen.UNSAFE_getByType('WebView').props;
  const failToLoad = (url) => page.onError({ nativeEvent: { url }, preventDefault });
  return { page, failToLoad, onAppLink, onEnd, goBack, preventDefault };
}

test("the web view has its answer before the bank's app is started", async () => {
  const { page, onAppLink } = atBank();
  expect(page.onShouldStartLoadWithRequest({ url: APP_LINK })).toBe(false);
  expect(onAppLink).not.toHaveBeenCalled();
  await new Promise((done) => setTimeout(done));
  expect(onAppLink.mock.calls).toEqual([[APP_LINK]]);
});

test.each([true, false])(
  "a link to the bank's app that fails to load opens it once, and the page stays (asked first: %s)",
  async (askedFirst) => {
    const { page, failToLoad, onAppLink, onEnd, goBack, preventDefault } = atBank();
    if (askedFirst) page.onShouldStartLoadWithRequest({ url: APP_LINK });
    failToLoad(APP_LINK);
    await new Promise((done) => setTimeout(done));
    expect(onAppLink.mock.calls).toEqual([[APP_LINK]]);
    expect(onEnd).not.toHaveBeenCalled();
    expect(preventDefault).toHaveBeenCalled();
    expect(goBack).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  },
);

test("the bank's own page failing to load ends the payment screen", () => {
  const { failToLoad, onEnd, goBack } = atBank();
  failToLoad('https://bank.example/fim/est3Dgate');
  expect(onEnd).toHaveBeenCalledTimes(1);
  expect(goBack).not.toHaveBeenCalled();
});
