/** A phone has all of the app's code in one bundle. */
export const loadSharedCode = async () => {};
