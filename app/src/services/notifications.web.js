/** In a browser, news shows inside the app, which needs no permission. */
export const allowNotifications = async () => true;
