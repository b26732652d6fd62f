import * as maps from 'react-native-maps';

import { createAppleMapRenderer } from './apple-map-renderer';

export const appleMapRenderer = createAppleMapRenderer(maps);
