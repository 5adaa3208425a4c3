// The shop serves the web app itself. Only Expo's development server needs to be told where it is.
export const SERVER_URL = (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || window.location.origin;
