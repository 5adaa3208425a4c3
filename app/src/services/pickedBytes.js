import { File } from 'expo-file-system';

export const pickedBytes = (asset) => new File(asset.uri).arrayBuffer();
