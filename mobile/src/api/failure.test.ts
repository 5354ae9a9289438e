import { AxiosError } from 'axios';
import { toFailure } from './failure';

const networkError = (response) => new AxiosError('Network Error', AxiosError.ERR_NETWORK, {}, { response });

test.each([
  ['timeout', new AxiosError('timeout of 10000ms exceeded', AxiosError.ECONNABORTED)],
  ['timeout', networkError('timeout')],
  ['offline', networkError('Unable to resolve host "shop.example"')],
  ['offline', networkError('')],
])('a request without an answer is worded as %s (%#)', (code, error) => {
  expect(toFailure(error)).toEqual({ code });
});
