/** A file or a cell that cannot be read. The message is for the person who sent it. */
export class Unreadable extends Error {}
