import 'expo';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

// Skia has to be loaded before any module that draws. With import() the app would be a lazy bundle,
// which Metro fails to rebuild after an edit to this file.
// eslint-disable-next-line @typescript-eslint/no-require-imports
void LoadSkiaWeb({ locateFile: (file: string) => `/${file}` }).then(() => require('./launch'));
