import 'expo';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

// Skia has to be loaded before any module that draws.
void LoadSkiaWeb({ locateFile: (file: string) => `/${file}` }).then(() => import('./launch'));
