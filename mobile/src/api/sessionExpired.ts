import { createAction } from '@reduxjs/toolkit';

/** The server refused the session's token. */
export const sessionExpired = createAction('session/expired');
