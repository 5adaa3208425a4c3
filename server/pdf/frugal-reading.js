// Import this before pdf.js, in a thread that reads people's files. It keeps pdf.js from taking
// memory that would outlast the thread.
import DOMMatrix from '@thednp/dommatrix';

// pdf.js would get this from a native canvas, which holds 40 MB and which such a thread cannot load.
globalThis.DOMMatrix = DOMMatrix;

// With this, pdf.js unpacks a stream into small pieces, which the allocator never hands back to the
// system. Without it, pdf.js uses one buffer.
delete globalThis.DecompressionStream;
