import { Refusal } from './refusal.js';

export default async function run({ module, input }) {
  try {
    return { result: await (await import(module)).default(input) };
  } catch (error) {
    if (error instanceof Refusal) return { refused: error.error };
    throw error;
  }
}
