// The server that sent the page is the API.
export const SERVER_ADDRESS: string = window.location.origin;
