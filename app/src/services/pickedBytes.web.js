export const pickedBytes = (asset) => asset.file.arrayBuffer();
