import {Platform} from 'react-native';
import Share from 'react-native-share';

export async function shareImage(
  pngDataUri: string,
  fileName: string,
): Promise<void> {
  const baseName = fileName.replace(/\.png$/, '');

  await Share.open({
    url: pngDataUri,
    type: 'image/png',
    // react-native-share appends the extension on Android only.
    filename: Platform.OS === 'android' ? baseName : `${baseName}.png`,
    // The library's FileProvider exposes the internal cache directory, not the external one.
    useInternalStorage: true,
    failOnCancel: false,
  });
}
