import { Refusal } from '../refusal.js';

/** A file or a cell that cannot be read. The message is for the person who sent it. */
export class Unreadable extends Refusal {
  constructor(message, code = 'invalid_input') {
    super({ code, message });
  }
}
